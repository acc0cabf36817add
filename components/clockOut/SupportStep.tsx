import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OnCallNotice } from '@/components/incidents/OnCallNotice';
import { RadioList } from '@/components/ui/Choices';
import { FieldError } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { FormTextField, Input } from '@/components/ui/TextField';
import { MAX_REASON_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { isReasonMissing, type Answers } from '@/lib/clockOut/answers';
import type { ShiftTask } from '@/lib/clockOut/tasks';

import { TaskChecklist } from './TaskSections';

interface SupportStepProps {
  control: Control<Answers>;
  shiftId: string;
  clientName: string;
  tasks: readonly ShiftTask[];
}

export function SupportStep({
  control,
  shiftId,
  clientName: name,
  tasks,
}: SupportStepProps): ReactElement {
  const { t } = useTranslation();
  const { field: outcome } = useController({ control, name: 'outcome' });
  const question = t('clockOut.support.question', { name });
  return (
    <>
      <Text variant="heading" role="heading">
        {question}
      </Text>
      <RadioList
        label={question}
        options={(['delivered', 'client_absent'] as const).map((value) => ({
          value,
          label: t(`clockOut.support.${value}`, { name }),
        }))}
        value={outcome.value}
        onChange={outcome.onChange}
      />
      {outcome.value === 'delivered' ? (
        <TasksWithReasons control={control} shiftId={shiftId} tasks={tasks} />
      ) : (
        <>
          <OnCallNotice message={t('clockOut.support.absenceWarning', { name })} />
          <FormTextField
            control={control}
            name="absenceDetails"
            label={t('clockOut.support.absenceDetails', { name })}
            hint={t('clockOut.support.absenceHint')}
            multiline
            maxLength={MAX_REASON_LENGTH}
          />
        </>
      )}
    </>
  );
}

function TasksWithReasons({
  control,
  shiftId,
  tasks,
}: Omit<SupportStepProps, 'clientName'>): ReactElement {
  const { t } = useTranslation();
  // The reasons are one field, because a task's key is not a valid field path.
  const {
    field: { ref, value: reasons, onChange },
    fieldState,
  } = useController({ control, name: 'taskReasons' });
  const unexplainedTasks = tasks.filter((task) => isReasonMissing(task, reasons));

  function renderReason(task: ShiftTask): ReactElement {
    const error = unexplainedTasks.includes(task) ? fieldState.error?.message : undefined;
    return (
      <Column gap="xs" style={styles.reason}>
        <Input
          // A failed step focuses the input that has the ref, which brings its error into view.
          ref={task === unexplainedTasks[0] ? ref : undefined}
          label={t('clockOut.support.taskReason', { task: task.task })}
          placeholder={t('clockOut.support.taskReasonPlaceholder')}
          maxLength={MAX_REASON_LENGTH}
          isInvalid={Boolean(error)}
          value={reasons[task.key] ?? ''}
          onChangeText={(text) => onChange({ ...reasons, [task.key]: text })}
        />
        {error ? <FieldError message={error} /> : null}
      </Column>
    );
  }

  return (
    <TaskChecklist
      shiftId={shiftId}
      tasks={tasks}
      hint={t('clockOut.support.tasksHint')}
      renderBelowTask={(task) => !task.isDone && renderReason(task)}
    />
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
