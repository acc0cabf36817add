import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { CheckboxRow } from '@/components/ui/Choices';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTaskToggle } from '@/hooks/useShiftEvidence';
import type { ShiftTask } from '@/lib/clockOut/tasks';

interface TasksProps {
  tasks: readonly ShiftTask[];
}

function TaskSection({
  tasks,
  children,
}: TasksProps & { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  if (tasks.length === 0) return null;
  const counts = { doneCount: tasks.filter((task) => task.isDone).length, taskCount: tasks.length };
  return (
    <Section title={t('shifts.tasks')} detail={t('shifts.taskProgress', counts)}>
      {children}
    </Section>
  );
}

/** The tasks with their outcomes, if any, to read. */
export function TaskSummary({ tasks }: TasksProps): ReactElement {
  const { t } = useTranslation();
  function renderBadge(task: ShiftTask): ReactNode {
    if (task.isDone) return <Badge tone="success" icon="check" label={t('shifts.taskDone')} />;
    return task.reason && <Badge tone="warning" icon="x" label={t('shifts.taskNotDone')} />;
  }
  return (
    <TaskSection tasks={tasks}>
      <ListGroup>
        {tasks.map((task) => (
          <ListRow
            key={task.key}
            title={task.task}
            subtitle={task.reason}
            value={renderBadge(task)}
          />
        ))}
      </ListGroup>
    </TaskSection>
  );
}

interface TaskChecklistProps extends TasksProps {
  shiftId: string;
  hint?: string;
  renderBelowTask?(task: ShiftTask): ReactNode;
}

/** The tasks to tick. Each tick is a record of its own, so none waits for the clock-out. */
export function TaskChecklist({
  shiftId,
  tasks,
  hint,
  renderBelowTask,
}: TaskChecklistProps): ReactElement {
  const { errorMessage, setTaskDone } = useTaskToggle(shiftId);
  return (
    <TaskSection tasks={tasks}>
      {hint ? <Text variant="supporting">{hint}</Text> : null}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <ListGroup>
        {tasks.map((task) => (
          <View key={task.key}>
            <CheckboxRow
              title={task.task}
              isChecked={task.isDone}
              onChange={(isDone) => void setTaskDone(task, isDone)}
            />
            {renderBelowTask?.(task)}
          </View>
        ))}
      </ListGroup>
    </TaskSection>
  );
}
