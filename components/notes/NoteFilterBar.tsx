import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Option } from '@/components/ui/Choices';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useNoteFilterOptions } from '@/hooks/useNotes';
import { useToday } from '@/hooks/useTime';
import type { Schemas } from '@/lib/api/types';
import {
  DATE_PERIODS,
  getDatePeriod,
  getDateRange,
  type DateRange,
  type NoteFilters,
} from '@/lib/notes/filters';
import { NOTE_TYPES } from '@/lib/notes/thread';
import { formatPlainDate } from '@/lib/time/plainDate';

import { ChoiceSheet } from './ChoiceSheet';
import { DateRangeSheet } from './DateRangeSheet';

const ALL = 'all';

interface NoteFilterBarProps {
  filters: NoteFilters;
  onChange(changes: NoteFilters): void;
}

export function NoteFilterBar({ filters, onChange }: NoteFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const data = useNoteFilterOptions();
  const listOptions = (names: Schemas['Name'][] = []): Option<string>[] =>
    names.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Row wrap gap="xs">
      <Row wrap gap="xs" style={styles.pair}>
        <OptionFilter
          label={t('notes.team.client')}
          allLabel={t('notes.team.allClients')}
          options={listOptions(data?.clients)}
          value={filters.clientId}
          onChange={(clientId) => onChange({ clientId })}
        />
        <OptionFilter
          label={t('notes.team.author')}
          allLabel={t('notes.team.allAuthors')}
          options={listOptions(data?.authors)}
          value={filters.authorId}
          onChange={(authorId) => onChange({ authorId })}
        />
      </Row>
      <Row wrap gap="xs" style={styles.pair}>
        <OptionFilter
          label={t('notes.team.type')}
          allLabel={t('notes.team.allTypes')}
          options={NOTE_TYPES.map((value) => ({ value, label: t(`notes.types.${value}`) }))}
          value={filters.type}
          onChange={(type) => onChange({ type })}
        />
        <DateFilter range={filters} onChange={onChange} />
      </Row>
    </Row>
  );
}

interface OptionFilterProps<Value extends string> {
  label: string;
  allLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function OptionFilter<Value extends string>(props: OptionFilterProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={label}
        selection={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <ChoiceSheet<Value | typeof ALL>
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        label={label}
        options={[{ value: ALL, label: props.allLabel }, ...options]}
        value={value ?? ALL}
        onChange={(choice) => onChange(options.find((option) => option.value === choice)?.value)}
      />
    </>
  );
}

function DateFilter(props: { range: DateRange; onChange(range: DateRange): void }): ReactElement {
  const { t } = useTranslation();
  const { range, onChange } = props;
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'period' | 'dates' | null>(null);
  const period = getDatePeriod(range, today);
  const formatDate = (date = today): string => formatPlainDate(date, 'd MMM');
  const selection =
    period === 'custom'
      ? t('common.span', { start: formatDate(range.fromDate), end: formatDate(range.toDate) })
      : t(`notes.team.periods.${period}`);

  return (
    <>
      <FilterChip
        label={t('notes.team.date')}
        selection={period === 'any' ? undefined : selection}
        onPress={() => setOpenSheet('period')}
      />
      <ChoiceSheet
        isOpen={openSheet === 'period'}
        onClose={() => setOpenSheet(null)}
        label={t('notes.team.date')}
        options={DATE_PERIODS.map((value) => ({ value, label: t(`notes.team.periods.${value}`) }))}
        value={period}
        onChange={(choice) =>
          choice === 'custom' ? setOpenSheet('dates') : onChange(getDateRange(choice, today))
        }
      />
      {openSheet === 'dates' && (
        <DateRangeSheet
          initialRange={{ fromDate: range.fromDate ?? today, toDate: range.toDate ?? today }}
          onClose={() => setOpenSheet(null)}
          onChange={onChange}
        />
      )}
    </>
  );
}

function FilterChip(props: { label: string; selection?: string; onPress(): void }): ReactElement {
  const { label, selection, onPress } = props;
  const colors = useColors();
  const color = selection ? 'onAction' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={selection ? `${label}: ${selection}` : label}
      onPress={onPress}
      style={[
        styles.chip,
        selection
          ? { backgroundColor: colors.action, borderColor: colors.action }
          : { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <Text variant="label" color={color}>
        {selection ?? label}
      </Text>
      <Icon name="chevron-down" size={14} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The chips wrap in pairs, so that none is left alone on a line.
  pair: { flexGrow: 1, maxWidth: '100%', alignItems: 'stretch' },
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
