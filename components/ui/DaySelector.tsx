import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useFeedback } from '@/hooks/useFeedback';
import { formatPlainDate, type PlainDate } from '@/lib/time/plainDate';

import { Pressable } from './Pressable';
import { Text } from './Text';

const MAX_DOT_COUNT = 4;

interface DaySelectorProps {
  label: string;
  days: readonly PlainDate[];
  value: PlainDate | null;
  onChange(day: PlainDate): void;
  /** The day that the row first scrolls to. */
  initialDay?: PlainDate | null;
  /** How many items a day has, as dots and in words. */
  getCount?(day: PlainDate): { count: number; label: string };
  /** Clients read the day's number more easily as a `heading`. */
  numberVariant?: 'amount' | 'heading';
}

export function DaySelector({
  label,
  days,
  value,
  onChange,
  initialDay = value,
  getCount,
  numberVariant = 'amount',
}: DaySelectorProps): ReactElement {
  const colors = useColors();
  const { playSelection } = useFeedback();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToInitialDay(contentWidth: number): void {
    const index = Math.max(0, days.indexOf(initialDay ?? ''));
    // Part of the previous day stays in view, to show that the row scrolls both ways.
    const x = ((index - 0.6) * contentWidth) / days.length;
    scrollView.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToInitialDay}
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.days}>
        {days.map((day) => {
          const isSelected = day === value;
          const color = isSelected ? 'onAction' : 'text';
          const items = getCount?.(day);
          return (
            <Pressable
              key={day}
              role="radio"
              aria-checked={isSelected}
              aria-label={[formatPlainDate(day), items?.label].filter(Boolean).join(', ')}
              onPress={() => {
                playSelection();
                onChange(day);
              }}
              style={[styles.day, isSelected && { backgroundColor: colors.action }]}
            >
              <Text variant="tab" color={isSelected ? color : 'secondary'}>
                {formatPlainDate(day, 'EEE')}
              </Text>
              <Text variant={numberVariant} color={color}>
                {formatPlainDate(day, 'd')}
              </Text>
              {items && (
                <View style={styles.dots}>
                  {Array.from({ length: Math.min(items.count, MAX_DOT_COUNT) }, (_, index) => (
                    <View key={index} style={[styles.dot, { backgroundColor: colors[color] }]} />
                  ))}
                </View>
              )}
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  days: { flexDirection: 'row', gap: 2, paddingHorizontal: SPACING.gutter },
  day: {
    minWidth: SIZES.target + 2,
    padding: SPACING.sm,
    alignItems: 'center',
    borderRadius: RADII.card,
  },
  dots: { height: 4, flexDirection: 'row', gap: 3 },
  dot: { width: 4, height: 4, borderRadius: 2 },
});
