import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'filled' | 'plain';
}

/** Only for back, close, attach, send and show password. Other icons have a word beside them. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const surfaces = {
    outlined: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
    filled: { backgroundColor: colors.action },
    plain: null,
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, surfaces[variant]]}
    >
      <Icon name={icon} size={22} color={variant === 'filled' ? 'onAction' : 'text'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.target,
    height: SIZES.target,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
