import type { Schemas } from '@/lib/api/types';

import { findLatest, getSupersedingTime } from './evidence';

type TaskOutcome = Schemas['TaskOutcomePayload'];

export interface ShiftTask {
  /** Unique within the shift, and unaffected by the order of its tasks. */
  key: string;
  task: string;
  occurrence: number;
  isDone: boolean;
  reason: string | null;
  recordedAt?: string;
}

/** Lists the rostered tasks with their latest outcomes, then any done task that the roster dropped. */
export function listShiftTasks(
  taskNames: readonly string[],
  outcomes: readonly TaskOutcome[],
): ShiftTask[] {
  function buildTask(task: string, occurrence = 0): ShiftTask {
    const outcome = findLatest(
      outcomes.filter((other) => other.task === task && (other.occurrence ?? 0) === occurrence),
    );
    return {
      key: `${occurrence}:${task}`,
      task,
      occurrence,
      isDone: outcome?.isDone ?? false,
      reason: outcome?.reason ?? null,
      recordedAt: outcome?.recordedAt,
    };
  }

  const rosteredTasks = taskNames.map((task, index) =>
    buildTask(task, taskNames.slice(0, index).filter((other) => other === task).length),
  );
  const doneTasks = outcomes
    .map((outcome) => buildTask(outcome.task, outcome.occurrence))
    .filter((task) => task.isDone);
  return [...new Map([...rosteredTasks, ...doneTasks].map((task) => [task.key, task])).values()];
}

export function buildTaskOutcome(
  shiftId: string,
  task: ShiftTask,
  result: Pick<TaskOutcome, 'isDone' | 'reason'>,
  now: number,
): TaskOutcome {
  return {
    shiftId,
    task: task.task,
    occurrence: task.occurrence,
    recordedAt: getSupersedingTime(now, task),
    ...result,
  };
}
