import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { ConfirmationStep } from '@/components/clockOut/ConfirmationStep';
import { SupportStep } from '@/components/clockOut/SupportStep';
import { TravelStep } from '@/components/clockOut/TravelStep';
import { UnwrittenWork } from '@/components/clockOut/UnwrittenWork';
import { RemovedShiftScreen } from '@/components/shifts/RemovedShiftScreen';
import { DraftStatus } from '@/components/sync/DraftStatus';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useClockOutForm } from '@/hooks/useClockOutForm';
import { useFeedback } from '@/hooks/useFeedback';
import { useRecord } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useShiftEvidence } from '@/hooks/useShiftEvidence';
import { useShift } from '@/hooks/useShifts';
import { useTimeFormatter } from '@/hooks/useTime';
import { getClientFirstName } from '@/lib/people/names';
import type { Client, Shift } from '@/lib/shifts/shift';

export function ClockOutScreen({ route }: ScreenProps<'ClockOut'>): ReactElement {
  const shift = useShift(route.params.shiftId);
  const client = useRecord('clients', shift?.clientId);
  // A roster change can remove the shift while the client is signing. The answers are still evidence.
  const [initial] = useState({ shift, client });
  const shownShift = shift ?? initial.shift;
  const shownClient = client ?? initial.client;
  if (!shownShift || !shownClient) return <RemovedShiftScreen />;
  return <ClockOutQuestions shift={shownShift} client={shownClient} />;
}

function ClockOutQuestions({ shift, client }: { shift: Shift; client: Client }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const feedback = useFeedback();
  const formatter = useTimeFormatter();
  const { tasks, openRequest } = useShiftEvidence(shift);
  const { form, step, stepIndex, stepCount, ...questions } = useClockOutForm({
    shift,
    client,
    tasks,
    onFinished() {
      feedback.showSuccess(t('clockOut.finished'));
      navigation.goBack();
    },
  });
  const stepProps = { control: form.control, clientName: getClientFirstName(client) };
  const isLastStep = stepIndex === stepCount - 1;
  const progressLabel = t('clockOut.step', { number: stepIndex + 1, count: stepCount });
  useEffect(() => AccessibilityInfo.announceForAccessibility(progressLabel), [progressLabel]);
  const times = {
    clockInAt: openRequest?.clockInAt ?? shift.clockInAt ?? shift.startAt,
    clockOutAt: openRequest?.clockOutAt ?? shift.clockOutAt,
  };

  return (
    <StackScreen
      // Each step starts at the top.
      key={step}
      title={t('clockOut.title')}
      onBack={stepIndex > 0 ? questions.showPreviousStep : undefined}
      footer={
        <>
          {questions.errorMessage ? (
            <Notice tone="danger" message={questions.errorMessage} />
          ) : (
            <DraftStatus state={questions.saveState} />
          )}
          <Button
            label={t(isLastStep ? 'clockOut.finish' : 'clockOut.next')}
            trailingIcon={isLastStep ? undefined : 'arrow-right'}
            onPress={questions.completeStep}
          />
        </>
      }
    >
      <Column gap="lg">
        <Column>
          <Text variant="section">{progressLabel}</Text>
          <ProgressBar label={progressLabel} fraction={(stepIndex + 1) / stepCount} />
        </Column>
        {step === 'support' && (
          <>
            <Notice
              tone="success"
              title={
                shift.clockOutAt && !openRequest
                  ? t('clockOut.timeSaved', { time: formatter.formatTime(shift.clockOutAt) })
                  : t('clockOut.requestSaved')
              }
              message={t('clockOut.answerLater')}
            />
            <SupportStep {...stepProps} shiftId={shift.id} tasks={tasks} />
          </>
        )}
        {step === 'travel' && (
          <>
            <TravelStep {...stepProps} />
            <UnwrittenWork shift={shift} />
          </>
        )}
        {step === 'confirmation' && <ConfirmationStep {...stepProps} times={times} />}
      </Column>
    </StackScreen>
  );
}
