import { useState } from 'react';

import type { Schemas } from '@/lib/api/types';
import { findLatest, overlayEvidence } from '@/lib/clockOut/evidence';
import { buildTaskOutcome, listShiftTasks, type ShiftTask } from '@/lib/clockOut/tasks';
import { isFinished, type Shift } from '@/lib/shifts/shift';

import { useErrorMessage } from './useErrorMessage';
import { useOutboxItems } from './useOutbox';
import { useRecordList } from './useRecords';
import { useUserServices } from './useServices';
import { useShifts } from './useShifts';

type Confirmation = Schemas['ShiftConfirmationPayload'] & { id: string };

export interface ShiftEvidence {
  tasks: ShiftTask[];
  confirmation?: Confirmation;
  /** The worker's latest request, until a coordinator decides on it. */
  openRequest?: Schemas['TimeCorrectionRequestPayload'] & { id: string };
  correction?: Schemas['ShiftCorrection'];
}

function useConfirmations(): Confirmation[] {
  return overlayEvidence(useRecordList('shiftConfirmations'), useOutboxItems('shift_confirmation'));
}

/** Returns what the worker has recorded about `shift`, sent or not. */
export function useShiftEvidence(shift: Shift): ShiftEvidence {
  const isOfShift = (record: { shiftId: string }): boolean => record.shiftId === shift.id;
  const outcomes = overlayEvidence(useRecordList('taskOutcomes'), useOutboxItems('task_outcome'));
  const requests = overlayEvidence(
    useRecordList('timeCorrectionRequests'),
    useOutboxItems('time_correction_request'),
  );
  const request = findLatest(requests.filter(isOfShift));
  const correction = findLatest(
    useRecordList('shiftCorrections')
      .filter(isOfShift)
      .map((record) => ({ ...record, recordedAt: record.createdAt })),
  );
  const isDecided =
    request && correction && Date.parse(correction.createdAt) >= Date.parse(request.recordedAt);
  return {
    tasks: listShiftTasks(shift.tasks, outcomes.filter(isOfShift)),
    confirmation: findLatest(useConfirmations().filter(isOfShift)),
    openRequest: isDecided ? undefined : request,
    correction,
  };
}

/** Returns the finished shifts whose clock-out questions are unanswered, in start order. */
export function useUnconfirmedShifts(): Shift[] {
  const confirmedIds = new Set(useConfirmations().map((confirmation) => confirmation.shiftId));
  return useShifts().filter((shift) => isFinished(shift) && !confirmedIds.has(shift.id));
}

interface TaskToggle {
  errorMessage: string | null;
  setTaskDone(task: ShiftTask, isDone: boolean): Promise<void>;
}

export function useTaskToggle(shiftId: string): TaskToggle {
  const { adapters, serverClock, submit } = useUserServices();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  return {
    errorMessage,
    setTaskDone: (task, isDone) =>
      submit({
        entity: 'task_outcome',
        recordId: adapters.crypto.createUuid(),
        payload: buildTaskOutcome(shiftId, task, { isDone }, serverClock.getNow()),
      }).then(
        () => setErrorMessage(null),
        (error: unknown) => setErrorMessage(getErrorMessage(error)),
      ),
  };
}
