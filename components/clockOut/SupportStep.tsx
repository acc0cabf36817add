import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RadioList } from '@/components/ui/Choices';
import { FieldError } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FormTextField, Input } from '@/components/ui/TextField';
import { MAX_REASON_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import { useOrganisation } from '@/hooks/useRecords';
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
  const { callPhone } = useDeviceLinks();
  const onCallPhone = useOrganisation()?.onCallPhone;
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
        <TaskChecklist
          shiftId={shiftId}
          tasks={tasks}
          hint={t('clockOut.support.tasksHint')}
          renderBelowTask={(task) => !task.isDone && <TaskReason control={control} task={task} />}
        />
      ) : (
        <>
          <Notice
            tone="warning"
            message={t('clockOut.support.absenceWarning', { name })}
            action={
              onCallPhone
                ? { label: t('clockOut.support.callOnCall'), onPress: () => callPhone(onCallPhone) }
                : undefined
            }
          />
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

function TaskReason({
  control,
  task,
}: {
  control: Control<Answers>;
  task: ShiftTask;
}): ReactElement {
  const { t } = useTranslation();
  // The reasons are one field, because a task's key is not a valid field path.
  const { field, fieldState } = useController({ control, name: 'taskReasons' });
  const error = isReasonMissing(task, field.value) ? fieldState.error?.message : undefined;
  return (
    <Column gap="xs" style={styles.reason}>
      <Input
        label={t('clockOut.support.taskReason', { task: task.task })}
        placeholder={t('clockOut.support.taskReasonPlaceholder')}
        maxLength={MAX_REASON_LENGTH}
        isInvalid={Boolean(error)}
        value={field.value[task.key] ?? ''}
        onChangeText={(text) => field.onChange({ ...field.value, [task.key]: text })}
      />
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
