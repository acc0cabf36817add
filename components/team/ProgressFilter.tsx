import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useFontScale } from '@/hooks/useFontScale';
import type { Schemas } from '@/lib/api/types';
import type { ShiftProgress } from '@/lib/team/teamShift';

const GROUPS = [
  ['late', 'late'],
  ['in_progress', 'inProgress'],
  ['not_started', 'notStarted'],
  ['done', 'done'],
] as const;

/** The narrowest window in which four labels fit side by side, at the usual text size. */
const MIN_ONE_ROW_WIDTH = 385;

interface ProgressFilterProps {
  /** Undefined while loading. */
  counts: Schemas['ProgressCounts'] | undefined;
  value: ShiftProgress | undefined;
  onChange(value: ShiftProgress | undefined): void;
}

/** The day at a glance. A tap on a count lists only those shifts, and a second tap lists all. */
export function ProgressFilter({ counts, value, onChange }: ProgressFilterProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOneRow = useWindowDimensions().width / useFontScale() >= MIN_ONE_ROW_WIDTH;
  return (
    <Row wrap gap="xs" align="stretch">
      {GROUPS.map(([progress, countName]) => {
        const label = t(`team.day.progress.${progress}`);
        const count = counts?.[countName];
        const isSelected = progress === value;
        const countColor = progress === 'late' && count ? 'danger' : 'text';
        return (
          <Pressable
            key={progress}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={count === undefined ? label : t('team.day.filter', { label, count })}
            onPress={() => onChange(isSelected ? undefined : progress)}
            style={[
              styles.tile,
              {
                flexBasis: isOneRow ? '20%' : '40%',
                backgroundColor: colors[isSelected ? 'action' : 'card'],
                borderColor: colors.border,
              },
            ]}
          >
            <Text variant="title" color={isSelected ? 'onAction' : countColor}>
              {count ?? '–'}
            </Text>
            <Text isCentered variant="tab" color={isSelected ? 'onAction' : 'secondary'}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
