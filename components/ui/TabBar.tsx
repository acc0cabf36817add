import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { CountBadge } from './Badge';
import { BottomFade } from './BottomFade';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { SelectionIndicator } from './SelectionIndicator';
import { Text } from './Text';

/** Below this window width, the bar takes part of its margins to keep each tab a full target. */
const MIN_WIDE_WINDOW_WIDTH = 360;

export interface TabItem {
  key: string;
  label: string;
  icon: IconName;
  count: number;
}

interface TabBarProps {
  tabs: readonly TabItem[];
  selectedKey: string | undefined;
  onSelect(key: string): void;
  /** The floating action button. */
  action?: ReactNode;
}

export function TabBar({ tabs, selectedKey, onSelect, action }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const bottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  const isNarrow = useWindowDimensions().width < MIN_WIDE_WINDOW_WIDTH;
  const paddingHorizontal = isNarrow ? SPACING.xs : SPACING.lg;
  const [frames, setFrames] = useState<Record<string, LayoutRectangle>>({});
  const selectedFrame = frames[selectedKey ?? ''];

  return (
    <View style={[styles.overlay, { paddingHorizontal, paddingBottom: bottom }]}>
      <BottomFade height={bottom + SIZES.tabBar + SPACING.xl} />
      <View style={styles.bar}>
        <View
          role="tablist"
          style={[styles.capsule, { backgroundColor: colors.card, borderColor: colors.border }]}
        >
          {selectedFrame && (
            <SelectionIndicator frame={selectedFrame} color={colors.inset} borderRadius={28} />
          )}
          {tabs.map(({ key, label, icon, count }) => {
            const color = key === selectedKey ? 'text' : 'secondary';
            return (
              <Pressable
                key={key}
                role="tab"
                aria-selected={key === selectedKey}
                onPress={() => onSelect(key)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setFrames((current) => ({ ...current, [key]: layout }))
                }
                style={styles.tab}
              >
                <Icon name={icon} size={22} color={color} />
                <TabLabel label={label} color={color} />
                {count > 0 && (
                  <View
                    role="img"
                    aria-label={t('common.newCount', { count })}
                    style={styles.count}
                  >
                    <CountBadge count={count} />
                  </View>
                )}
              </Pressable>
            );
          })}
        </View>
        {action}
      </View>
    </View>
  );
}

export function FloatingActionButton(props: { label: string; onPress(): void }): ReactElement {
  const backgroundColor = useColors().action;
  return (
    <Pressable role="button" onPress={props.onPress} style={[styles.action, { backgroundColor }]}>
      <Icon name="plus" size={24} color="onAction" />
      <TabLabel label={props.label} color="onAction" />
    </Pressable>
  );
}

function TabLabel(props: {
  label: string;
  color: 'text' | 'secondary' | 'onAction';
}): ReactElement {
  return (
    <Text variant="tab" color={props.color} numberOfLines={1} allowFontScaling={false}>
      {props.label}
    </Text>
  );
}

const SHADOW = '0 8px 24px rgba(0, 0, 0, 0.14)';

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: { width: '100%', maxWidth: SIZES.content, flexDirection: 'row', gap: SPACING.sm },
  capsule: {
    flex: 1,
    height: SIZES.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderWidth: 1,
    borderRadius: RADII.round,
    boxShadow: SHADOW,
  },
  tab: {
    flexGrow: 1,
    minWidth: SIZES.target,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: 2, left: '50%', marginLeft: 2 },
  action: {
    width: SIZES.tabBar,
    height: SIZES.tabBar,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOW,
  },
});
