import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@/lib/forms/signature';

interface SignatureImageProps {
  /** SVG path data from `SignaturePad`. */
  path: string;
  /** The accessible name. */
  label: string;
}

export function SignatureImage({ path, label }: SignatureImageProps): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <Path
          d={path}
          fill="none"
          stroke={colors.text}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT },
});
