import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING, type Colors } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsTextLarge } from '@/hooks/useFontScale';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Pressable } from './Pressable';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

const LABEL_COLORS: Record<ButtonVariant, keyof Colors> = {
  primary: 'onAction',
  secondary: 'text',
  danger: 'danger',
  link: 'text',
};

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores presses. */
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows progress for work that something other than a press started. */
  isBusy?: boolean;
  busyLabel?: string;
  /** Disables the button, and is shown above it. */
  disabledReason?: string | null;
  /** For a label that is ambiguous out of context. It must contain the label's words. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isBusy: isBusyElsewhere = false,
  busyLabel = label,
  disabledReason,
  accessibilityLabel,
  isCompact,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const [isPressPending, setIsPressPending] = useState(false);
  const isBusy = isPressPending || isBusyElsewhere;
  // A second tap can arrive before the state above has rendered.
  const isRunning = useRef(false);
  const isTextLarge = useIsTextLarge();
  const hasIcons = !isBusy && !isTextLarge;
  const isDisabled = Boolean(disabledReason);
  const labelColor = isDisabled ? 'secondary' : LABEL_COLORS[variant];
  const surfaces: Record<ButtonVariant, StyleProp<ViewStyle>> = {
    primary: { backgroundColor: colors.action },
    secondary: { borderColor: colors.outline },
    danger: { borderColor: colors.danger },
    link: styles.link,
  };

  async function handlePress(): Promise<void> {
    if (isRunning.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setIsPressPending(true);
    await result.finally(() => {
      isRunning.current = false;
      setIsPressPending(false);
    });
  }

  return (
    <Column style={[styles.container, style]}>
      {isDisabled && (
        <Text variant="supporting" isCentered>
          {disabledReason}
        </Text>
      )}
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-busy={isBusy}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isDisabled}
        onPress={() => void handlePress()}
        style={[
          styles.button,
          isCompact && styles.compact,
          isTextLarge && styles.largeText,
          isDisabled ? { backgroundColor: colors.inset } : surfaces[variant],
        ]}
      >
        {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
        {icon && hasIcons && <Icon name={icon} color={labelColor} />}
        <Text
          variant={variant === 'link' ? 'label' : 'rowTitle'}
          color={labelColor}
          isCentered={variant !== 'link'}
          style={variant === 'link' && styles.linkLabel}
        >
          {isBusy ? busyLabel : label}
        </Text>
        {trailingIcon && hasIcons && <Icon name={trailingIcon} color={labelColor} />}
      </Pressable>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: SIZES.target, paddingHorizontal: SPACING.lg },
  largeText: { paddingHorizontal: SPACING.md },
  link: {
    minWidth: SIZES.target,
    minHeight: SIZES.target,
    paddingHorizontal: 0,
    borderWidth: 0,
    alignSelf: 'flex-start',
  },
  linkLabel: { textDecorationLine: 'underline' },
});
