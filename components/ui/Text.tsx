import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONTS, TEXT_STYLES, type Colors } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof Colors;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'supporting' || variant === 'section' ? 'secondary' : 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

/** Emphasis inside a `Text`. */
export function Strong({ children }: { children: string }): ReactElement {
  return <NativeText style={styles.strong}>{children}</NativeText>;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  strong: { fontFamily: FONTS.bold },
});
