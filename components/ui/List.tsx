import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING, type Colors } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsTextLarge } from '@/hooks/useFontScale';

import { Icon, IconTile, type IconName } from './Icon';
import { Column, Divider, Row } from './Layout';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

/** A card of rows with a divider between them. */
export function ListGroup({ children, ...props }: Omit<ViewProps, 'style'>): ReactElement {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[styles.group, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  /** Text or a badge after the title; it wraps below the title when there is no room. */
  value?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  color?: keyof Colors;
  onPress?(): void;
  accessibility?: Partial<
    Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'>
  >;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading = icon && <IconTile name={icon} />,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-right" />,
  color,
  accessibility,
}: ListRowProps): ReactElement {
  const rowStyle = [styles.row, useIsTextLarge() && styles.largeTextRow];
  const content = (
    <>
      {leading}
      <Column gap="none" fill>
        <Row spread>
          <Text variant="rowTitle" color={color}>
            {title}
          </Text>
          {typeof value === 'string' ? <Text variant="supporting">{value}</Text> : value}
        </Row>
        {subtitle ? <Text variant="supporting">{subtitle}</Text> : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Pressable role="button" {...accessibility} onPress={onPress} style={rowStyle}>
      {content}
    </Pressable>
  );
}

/** A read-only fact: a small label above its value. */
export function DetailRow({ label, value }: { label: string; value: ReactNode }): ReactElement {
  return (
    <Column gap="none" style={styles.detail}>
      <Text variant="supporting">{label}</Text>
      {typeof value === 'string' ? <Text>{value}</Text> : value}
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  largeTextRow: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  detail: { paddingHorizontal: 14, paddingVertical: SPACING.md },
});
