import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Notice } from '@/components/ui/Notice';
import { useClocking } from '@/hooks/useClocking';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useShiftEvidence } from '@/hooks/useShiftEvidence';
import { useClockValue, useTimeFormatter, useToday } from '@/hooks/useTime';
import { getClientFirstName } from '@/lib/people/names';
import {
  getClockInOpeningTime,
  getClockInWindow,
  isClockedIn,
  isFinished,
  type Client,
  type Shift,
} from '@/lib/shifts/shift';
import { formatPlainDate } from '@/lib/time/plainDate';

import { LocationReasonSheet } from './LocationReasonSheet';

export function ShiftFooter({ shift, client }: { shift: Shift; client: Client }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { confirmation } = useShiftEvidence(shift);
  const openQuestions = (): void => navigation.navigate('ClockOut', { shiftId: shift.id });
  // The questions open only after the clock-out is stored, so they cannot delay it.
  const clocking = useClocking(shift, client, (kind) => {
    if (kind === 'clock_out' && !confirmation) openQuestions();
  });
  const disabledReason = useClockInDisabledReason(shift);
  const openNoteEditor = (): void =>
    navigation.navigate('NoteEditor', { clientId: client.id, shiftId: shift.id });

  return (
    <>
      {clocking.errorMessage && !clocking.attempt && (
        <Notice tone="danger" message={clocking.errorMessage} />
      )}
      {shift.clockInAt === null && !isFinished(shift) && (
        <Button
          label={t('shifts.actions.clock_in')}
          busyLabel={t('shifts.location.checking')}
          disabledReason={disabledReason}
          onPress={() => clocking.start('clock_in')}
        />
      )}
      {(isClockedIn(shift) || (isFinished(shift) && !confirmation)) && (
        <ButtonPair
          secondary={{ icon: 'edit-3', label: t('shifts.actions.note'), onPress: openNoteEditor }}
          key={isFinished(shift) ? 'finish' : 'clock_out'}
          primary={
            isFinished(shift)
              ? { label: t('shifts.actions.finish'), onPress: openQuestions }
              : {
                  label: t('shifts.actions.clock_out'),
                  busyLabel: t('shifts.location.checking'),
                  onPress: () => clocking.start('clock_out'),
                }
          }
        />
      )}
      {isFinished(shift) && confirmation && (
        <Button icon="edit-3" label={t('shifts.actions.writeNote')} onPress={openNoteEditor} />
      )}
      {clocking.attempt && (
        <LocationReasonSheet
          clocking={clocking}
          attempt={clocking.attempt}
          siteName={
            shift.address
              ? t('shifts.location.meetingPlace')
              : t('shifts.location.home', { name: getClientFirstName(client) })
          }
        />
      )}
    </>
  );
}

function useClockInDisabledReason(shift: Shift): string | null {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const today = useToday();
  const clockInWindow = useClockValue((now) => getClockInWindow(shift, now));
  if (shift.status === 'cancelled') return t('shifts.window.cancelled');
  if (clockInWindow === 'open') return null;
  if (clockInWindow === 'closed') return t('shifts.window.closed');
  const openingTime = getClockInOpeningTime(shift);
  const date = formatter.getDate(openingTime);
  const time = formatter.formatTime(openingTime);
  return date === today
    ? t('shifts.window.earlyToday', { time })
    : t('shifts.window.early', { time, day: formatPlainDate(date) });
}
