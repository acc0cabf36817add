import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Notice } from '@/components/ui/Notice';
import { useClocking } from '@/hooks/useClocking';
import { useFeedback } from '@/hooks/useFeedback';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserServices } from '@/hooks/useServices';
import { useShiftEvidence } from '@/hooks/useShiftEvidence';
import { useTimeFormatter } from '@/hooks/useTime';
import { getClientFirstName } from '@/lib/people/names';
import {
  getClockOutTiming,
  isClockedIn,
  isFinished,
  type Client,
  type Shift,
} from '@/lib/shifts/shift';

import { ClockInButton } from './ClockInButton';
import { LocationReasonSheet } from './LocationReasonSheet';

export function ShiftFooter({ shift, client }: { shift: Shift; client: Client }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const feedback = useFeedback();
  const formatter = useTimeFormatter();
  const { serverClock } = useUserServices();
  const { confirmation } = useShiftEvidence(shift);
  const openQuestions = (): void => navigation.navigate('ClockOut', { shiftId: shift.id });
  // The questions open only after the clock-out is stored, so they cannot delay it.
  const clocking = useClocking(shift, client, (kind) => {
    if (kind === 'clock_out' && !confirmation) openQuestions();
  });

  const openNoteEditor = (): void =>
    navigation.navigate('NoteEditor', { clientId: client.id, shiftId: shift.id });

  // A clock-out cannot be undone, and its button appears where Clock in was just tapped.
  async function clockOut(): Promise<void> {
    const isEarly = getClockOutTiming(shift, serverClock.getNow()) === 'early';
    const question = {
      title: t('shifts.earlyClockOut.title'),
      body: t('shifts.earlyClockOut.message', { time: formatter.formatTime(shift.endAt) }),
      confirmLabel: t('shifts.earlyClockOut.confirm'),
      cancelLabel: t('shifts.earlyClockOut.cancel'),
    };
    if (!isEarly || (await feedback.confirm(question))) await clocking.start('clock_out');
  }

  return (
    <>
      {clocking.errorMessage && !clocking.attempt && (
        <Notice tone="danger" message={clocking.errorMessage} />
      )}
      {shift.clockInAt === null && !isFinished(shift) && (
        <ClockInButton shift={shift} onPress={() => clocking.start('clock_in')} />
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
                  onPress: clockOut,
                }
          }
        />
      )}
      {isFinished(shift) && confirmation && (
        <Button icon="edit-3" label={t('notes.list.write')} onPress={openNoteEditor} />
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
