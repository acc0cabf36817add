import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DaySelector } from '@/components/ui/DaySelector';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { WORKING_SET_DAYS } from '@/constants/limits';
import { useUserServices } from '@/hooks/useServices';
import { useShifts } from '@/hooks/useShifts';
import { useTimeFormatter, useToday } from '@/hooks/useTime';
import { isOnDate, type Shift } from '@/lib/shifts/shift';
import { formatPlainDate, listDays, type PlainDate } from '@/lib/time/plainDate';

import { ShiftRow } from './ShiftRow';

/** The cached days, and the shifts of the selected one. */
export function Agenda(): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const shifts = useShifts();
  const today = useToday();
  const lastSyncDay = useStore(useUserServices().records, (state) =>
    state.syncTime ? formatter.getDate(state.syncTime.lastSyncAt) : today,
  );
  const [chosenDay, setChosenDay] = useState<PlainDate | null>(null);
  const cachedDays = listDays(lastSyncDay, -WORKING_SET_DAYS, WORKING_SET_DAYS);
  const day = chosenDay ?? today;
  const listShifts = (date: PlainDate): Shift[] =>
    shifts.filter((shift) => isOnDate(shift, date, formatter));
  const dayShifts = listShifts(day);

  return (
    <Column>
      <DaySelector
        label={t('today.chooseDay')}
        days={cachedDays}
        value={day}
        initialDay={today}
        onChange={(date) => setChosenDay(date === today ? null : date)}
        getCount={(date) => {
          const count = listShifts(date).filter((shift) => shift.status !== 'cancelled').length;
          return { count, label: t('today.shiftCount', { count }) };
        }}
      />
      {day !== today && (
        <Text variant="section" role="heading">
          {formatPlainDate(day)}
        </Text>
      )}
      {dayShifts.map((shift) => (
        <ShiftRow key={shift.id} shift={shift} />
      ))}
      {dayShifts.length === 0 &&
        (cachedDays.includes(day) ? (
          <EmptyState
            icon="sun"
            title={t(day === today ? 'today.emptyToday' : 'today.emptyDay')}
            message={t('today.emptyMessage')}
          />
        ) : (
          <EmptyState
            icon="download-cloud"
            title={t('sync.notDownloadedTitle')}
            message={t('sync.notDownloadedMessage')}
          />
        ))}
    </Column>
  );
}
