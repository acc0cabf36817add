import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

function ToastView({ icon, message }: { icon: IconName; message?: string }): ReactElement {
  return (
    <View style={[styles.toast, { backgroundColor: useColors().action }]}>
      <Icon name={icon} color="onAction" />
      <Text variant="label" color="onAction">
        {message}
      </Text>
    </View>
  );
}

const TOAST_VIEWS = {
  success: ({ text1 }: { text1?: string }) => <ToastView icon="check" message={text1} />,
  error: ({ text1 }: { text1?: string }) => <ToastView icon="alert-circle" message={text1} />,
};

export function ToastHost(): ReactElement {
  const topOffset = useSafeAreaInsets().top + SPACING.lg;
  return (
    // A toast must not take a tap that is meant for the back button under it.
    <View style={styles.host} aria-hidden>
      <ToastManager config={TOAST_VIEWS} useModal={false} position="top" topOffset={topOffset} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 14,
    borderRadius: RADII.hero,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
});
