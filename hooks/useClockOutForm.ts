import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  answersSchema,
  buildConfirmation,
  findProblems,
  INITIAL_ANSWERS,
  listSteps,
  type Answers,
  type ClockOutStep,
} from '@/lib/clockOut/answers';
import { buildTaskOutcome, type ShiftTask } from '@/lib/clockOut/tasks';
import type { Client, Shift } from '@/lib/shifts/shift';

import { useDrafts, useDraftSaver, type DraftSaveState } from './useDrafts';
import { useErrorMessage } from './useErrorMessage';
import { useFeedback } from './useFeedback';
import { useUserServices } from './useServices';
import { useUnsavedDraftGuard } from './useUnsavedDraftGuard';

const DRAFT_KIND = 'shift_confirmation';
const draftSchema = z.object({ shiftId: z.string(), answers: answersSchema });

interface ClockOutFormOptions {
  shift: Shift;
  client: Client;
  tasks: readonly ShiftTask[];
  onFinished(): void;
}

interface ClockOutForm {
  form: UseFormReturn<Answers>;
  step: ClockOutStep;
  stepIndex: number;
  stepCount: number;
  saveState: DraftSaveState;
  errorMessage: string | null;
  /** Checks the step, then shows the next one or sends the answers. */
  completeStep(): Promise<void>;
  showPreviousStep(): void;
}

/** The clock-out questions, saved as a draft while they are answered. */
export function useClockOutForm({
  shift,
  client,
  tasks,
  onFinished,
}: ClockOutFormOptions): ClockOutForm {
  const { t } = useTranslation();
  const { adapters, serverClock, submit } = useUserServices();
  const getErrorMessage = useErrorMessage();
  const feedback = useFeedback();
  const draft = useDrafts(DRAFT_KIND, draftSchema).find(({ data }) => data.shiftId === shift.id);
  const [recordId] = useState(() => draft?.id ?? adapters.crypto.createUuid());
  const { saveState, saveDraft } = useDraftSaver(DRAFT_KIND, recordId);
  const isSubmitted = useRef(false);
  const [stepIndex, setStepIndex] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const getStep = (outcome: Answers['outcome']): ClockOutStep =>
    listSteps(outcome)[stepIndex] ?? 'support';
  const stepSchema = answersSchema.superRefine((answers, context) => {
    for (const problem of findProblems(getStep(answers.outcome), answers, tasks)) {
      context.addIssue({
        code: 'custom',
        path: [problem],
        message: t(`clockOut.problems.${problem}`),
      });
    }
  });
  const form = useForm<Answers>({
    defaultValues: draft?.data.answers ?? INITIAL_ANSWERS,
    resolver: zodResolver(stepSchema),
  });
  const outcome = useWatch({ control: form.control, name: 'outcome' });
  const stepCount = listSteps(outcome).length;

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft({ shiftId: shift.id, answers: values }),
      }),
    [form, saveDraft, shift.id],
  );

  useUnsavedDraftGuard(() => saveState === 'failed' && !isSubmitted.current);

  async function submitAnswers(answers: Answers): Promise<void> {
    for (const task of tasks.filter(({ isDone }) => !isDone)) {
      const reason =
        answers.outcome === 'delivered'
          ? answers.taskReasons[task.key]?.trim()
          : t('clockOut.absentTaskReason');
      // An earlier attempt may have stored this outcome before it failed.
      if (reason === task.reason) continue;
      const payload = buildTaskOutcome(
        shift.id,
        task,
        { isDone: false, reason },
        serverClock.getNow(),
      );
      await submit({ entity: 'task_outcome', recordId: adapters.crypto.createUuid(), payload });
    }
    const payload = {
      ...buildConfirmation(answers, client.fullName),
      shiftId: shift.id,
      recordedAt: serverClock.getIsoNow(),
    };
    await submit({ entity: 'shift_confirmation', recordId, payload });
    isSubmitted.current = true;
  }

  return {
    form,
    step: getStep(outcome),
    stepIndex,
    stepCount,
    saveState,
    errorMessage,
    completeStep: () =>
      form.handleSubmit(
        async (answers) => {
          setErrorMessage(null);
          if (stepIndex < stepCount - 1) return setStepIndex(stepIndex + 1);
          await submitAnswers(answers).then(onFinished, (error: unknown) =>
            setErrorMessage(getErrorMessage(error)),
          );
        },
        () => feedback.showError(t('clockOut.checkAnswers')),
      )(),
    showPreviousStep: () => setStepIndex(Math.max(0, stepIndex - 1)),
  };
}
