import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import type { BiometricKind } from '@/lib/adapters/biometrics';

const FACE_PATH =
  'M3 8V6a3 3 0 0 1 3-3h2M16 3h2a3 3 0 0 1 3 3v2M21 16v2a3 3 0 0 1-3 3h-2M8 21H6a3 3 0 0 1-3-3v-2' +
  'M9 9v1.5M15 9v1.5M8.5 15a5 5 0 0 0 7 0';
const FINGERPRINT_PATH =
  'M4 15v-4a8 8 0 0 1 16 0v2M7 19c.7-1.5 1-3 1-5v-3a4 4 0 0 1 8 0v3c0 2.5-.4 4.7-1.3 7' +
  'M12 11v3c0 2.7-.5 5-1.5 7M19.8 16.5l-.4 2';

/** Feather has no face or fingerprint icon. */
export function BiometricIcon({ kind, size }: { kind: BiometricKind; size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path
          d={kind === 'faceId' ? FACE_PATH : FINGERPRINT_PATH}
          stroke={useColors().text}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
