import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeFields';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useUserServices } from '@/hooks/useServices';
import { useTimeFormatter, useToday } from '@/hooks/useTime';
import { countDaysBetween } from '@/lib/time/plainDate';

/** How far the row of days reaches back from the initial time. */
const EARLIER_DAY_COUNT = 45;

interface PastTimeSheetProps {
  title: string;
  description?: string;
  /** Null for the current time. */
  initialTime: string | null;
  errorMessage?: string | null;
  /** Further fields, below the time. */
  children?: ReactNode;
  onSave(time: string): unknown;
  onClose(): void;
}

/** Asks for a day and time that have passed. It is open while it is mounted. */
export function PastTimeSheet(props: PastTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { serverClock } = useUserServices();
  const formatter = useTimeFormatter();
  const today = useToday();
  const [initialTime] = useState(() => props.initialTime ?? serverClock.getIsoNow());
  const [time, setTime] = useState<string | null>(initialTime);
  const [error, setError] = useState<string | null>(null);
  const firstDay = countDaysBetween(today, formatter.getDate(initialTime)) - EARLIER_DAY_COUNT;

  function save(): unknown {
    if (time === null) return setError(t('incidents.timeRequired'));
    if (Date.parse(time) > serverClock.getNow()) return setError(t('notes.errors.occurredAt'));
    return props.onSave(time);
  }

  return (
    <Sheet
      isOpen
      isPersistent
      title={props.title}
      description={props.description}
      onClose={props.onClose}
    >
      <DateTimeField
        label={t('incidents.dayAndTime')}
        dayRange={[firstDay, 0]}
        initialValue={initialTime}
        error={error}
        onChange={(value) => {
          setTime(value);
          setError(null);
        }}
      />
      {props.children}
      {props.errorMessage && <Notice tone="danger" message={props.errorMessage} />}
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
