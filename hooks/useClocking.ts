import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/lib/api/types';
import { checkLocation, type LocationCheck } from '@/lib/shifts/location';
import { getSite, type Client, type Shift } from '@/lib/shifts/shift';
import type { EventTime } from '@/lib/time/serverClock';

import { useErrorMessage } from './useErrorMessage';
import { useFeedback } from './useFeedback';
import { useUserServices } from './useServices';

type ClockEventKind = Schemas['ClockEventPayload']['kind'];

export interface ClockAttempt {
  recordId: string;
  kind: ClockEventKind;
  /** Taken at the tap, so that waiting for a fix or giving a reason does not delay it. */
  time: EventTime;
  check: LocationCheck;
}

export interface Clocking {
  /** An attempt that is waiting for the worker's reason. */
  attempt: ClockAttempt | null;
  errorMessage: string | null;
  start(kind: ClockEventKind): Promise<void>;
  checkAgain(): Promise<void>;
  submitReason(reason: string): Promise<void>;
  cancel(): void;
}

export function useClocking(
  shift: Shift,
  client: Client | undefined,
  onRecorded?: (kind: ClockEventKind) => void,
): Clocking {
  const { t } = useTranslation();
  const { adapters, serverClock, submit } = useUserServices();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();
  const [attempt, setAttempt] = useState<ClockAttempt | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A fix can take 20 seconds, in which time its attempt can be cancelled or given a reason.
  const activeRecordId = useRef<string | null>(null);

  function endAttempt(): void {
    activeRecordId.current = null;
    setAttempt(null);
  }

  async function submitEvent(
    { recordId, kind, time, check }: ClockAttempt,
    reason?: string,
  ): Promise<void> {
    try {
      const payload = { shiftId: shift.id, kind, ...time, ...check.position, reason };
      await submit({ entity: 'clock_event', recordId, payload });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return;
    }
    endAttempt();
    feedback.showSuccess(t(`shifts.recorded.${kind}`));
    onRecorded?.(kind);
  }

  async function checkLocationAndSubmit(event: Omit<ClockAttempt, 'check'>): Promise<void> {
    setErrorMessage(null);
    activeRecordId.current = event.recordId;
    const check = await checkLocation(adapters, getSite(shift, client));
    if (activeRecordId.current !== event.recordId) return;
    const nextAttempt = { ...event, check };
    if (check.flag === 'ok') {
      await submitEvent(nextAttempt);
    } else if (check.flag === 'unavailable' && check.cause === 'noSite') {
      await submitEvent(nextAttempt, t('shifts.location.noSiteReason'));
    } else {
      setAttempt(nextAttempt);
    }
  }

  return {
    attempt,
    errorMessage,
    start: (kind) =>
      checkLocationAndSubmit({
        recordId: adapters.crypto.createUuid(),
        kind,
        time: serverClock.getEventTime(),
      }),
    async checkAgain() {
      // A new position proves where the worker is now, not where they were at the first tap.
      if (attempt) await checkLocationAndSubmit({ ...attempt, time: serverClock.getEventTime() });
    },
    async submitReason(reason) {
      if (attempt) await submitEvent(attempt, reason);
    },
    cancel: endAttempt,
  };
}
