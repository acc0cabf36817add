import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/Choices';
import { TimeField } from '@/components/ui/DateTimeFields';
import { ListGroup } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_REASON_LENGTH } from '@/constants/limits';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useUserServices } from '@/hooks/useServices';
import { useTimeFormatter } from '@/hooks/useTime';
import { useWorkedTimesText } from '@/hooks/useWorkedTimesText';
import {
  findTimesProblem,
  resolveWorkedTimes,
  type KnownTimes,
  type WorkedTimes,
} from '@/lib/clockOut/workedTimes';

interface WorkedTimesFormProps {
  known: KnownTimes;
  /** Offers a start time without a finish. */
  canBeUnfinished: boolean;
  submitLabel: string;
  messagesByCode?: Record<string, string>;
  /** If it rejects, the sheet shows why and keeps what was typed. */
  onSubmit(times: WorkedTimes, reason: string): Promise<void>;
}

interface WorkedTimesSheetProps extends WorkedTimesFormProps {
  title: string;
  description: string;
  onClose(): void;
}

/** Asks for a start, a finish and a reason: a worker's request or a coordinator's correction. */
export function WorkedTimesSheet({
  title,
  description,
  onClose,
  ...form
}: WorkedTimesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const hasReason = useRef(false);

  async function close(): Promise<void> {
    const question = {
      title: t('clockOut.times.discardTitle'),
      confirmLabel: t('clockOut.times.discard'),
      isDestructive: true,
    };
    if (!hasReason.current || (await confirm(question))) onClose();
  }

  return (
    <Sheet isOpen isPersistent title={title} description={description} onClose={() => void close()}>
      <WorkedTimesForm
        {...form}
        onReasonChange={(text) => (hasReason.current = text.trim() !== '')}
      />
    </Sheet>
  );
}

function WorkedTimesForm({
  known,
  canBeUnfinished,
  onReasonChange,
  ...props
}: WorkedTimesFormProps & { onReasonChange(text: string): void }): ReactElement {
  const { t } = useTranslation();
  const { serverClock } = useUserServices();
  const formatter = useTimeFormatter();
  const describeTimes = useWorkedTimesText();
  const getErrorMessage = useErrorMessage();
  const [start, setStart] = useState<string | null>(
    formatter.getTimeOfDay(known.clockInAt ?? known.startAt),
  );
  const [finish, setFinish] = useState<string | null>(
    formatter.getTimeOfDay(known.clockOutAt ?? known.endAt),
  );
  const [isUnfinished, setIsUnfinished] = useState(
    () => canBeUnfinished && serverClock.getNow() < Date.parse(known.endAt),
  );
  const [reason, setReason] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const finishTime = isUnfinished ? '' : finish;
  const times =
    start && finishTime !== null ? resolveWorkedTimes(known, start, finishTime, formatter) : null;
  const problem = times && findTimesProblem(times, serverClock.getNow());
  const startProblem = start ? problem === 'startInFuture' && problem : 'timeRequired';
  const finishProblem = finish ? problem !== 'startInFuture' && problem : 'timeRequired';

  async function submit(): Promise<void> {
    setHasSubmitted(true);
    if (!times || problem || !reason.trim()) return;
    await props
      .onSubmit(times, reason.trim())
      .catch((error: unknown) => setErrorMessage(getErrorMessage(error, props.messagesByCode)));
  }

  return (
    <>
      <TimeField
        label={t('clockOut.times.start')}
        initialValue={start}
        onChange={setStart}
        error={hasSubmitted && startProblem ? t(`clockOut.times.problems.${startProblem}`) : null}
      />
      {canBeUnfinished && (
        <ListGroup>
          <CheckboxRow
            title={t('clockOut.times.stillWorking')}
            isChecked={isUnfinished}
            onChange={setIsUnfinished}
          />
        </ListGroup>
      )}
      {!isUnfinished && (
        <TimeField
          label={t('clockOut.times.finish')}
          initialValue={finish}
          onChange={setFinish}
          error={
            hasSubmitted && finishProblem ? t(`clockOut.times.problems.${finishProblem}`) : null
          }
        />
      )}
      {times && !problem && (
        <Notice
          icon="clock"
          title={`${formatter.formatDay(times.clockInAt)}.`}
          message={describeTimes(times)}
        />
      )}
      <TextField
        label={t('clockOut.times.reason')}
        multiline
        minLines={2}
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        onChangeText={(text) => {
          setReason(text);
          onReasonChange(text);
        }}
        error={hasSubmitted && !reason.trim() ? t('clockOut.times.problems.reasonRequired') : null}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label={props.submitLabel} onPress={submit} />
    </>
  );
}
