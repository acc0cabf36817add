import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsTextLarge } from '@/hooks/useFontScale';

import type { OptionsProps } from './Choices';
import { Pressable } from './Pressable';
import { SelectionIndicator } from './SelectionIndicator';
import { Text } from './Text';

/** Two to four short options. With large text they wrap onto more lines. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionsProps<Value>): ReactElement {
  const colors = useColors();
  const { playSelection } = useFeedback();
  const hasEqualWidths = !useIsTextLarge() && options.length === 2;
  const [frames, setFrames] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedFrame = value ? frames[value] : undefined;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      {selectedFrame && (
        <SelectionIndicator frame={selectedFrame} color={colors.action} borderRadius={11} />
      )}
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onLayout={({ nativeEvent: { layout } }) =>
            setFrames((current) => ({ ...current, [option.value]: layout }))
          }
          onPress={() => {
            playSelection();
            onChange(option.value);
          }}
          style={[styles.segment, hasEqualWidths && styles.equalWidth]}
        >
          <Text variant="label" color={option.value === value ? 'onAction' : 'text'} isCentered>
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: RADII.input },
  segment: {
    flexGrow: 1,
    minWidth: SIZES.target,
    maxWidth: '100%',
    minHeight: SIZES.target,
    paddingHorizontal: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  equalWidth: { flexBasis: 0 },
});
