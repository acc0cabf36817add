import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateTimeFields';
import { Sheet } from '@/components/ui/Sheet';
import type { DateRange } from '@/lib/notes/filters';

interface DateRangeSheetProps {
  initialRange: Required<DateRange>;
  onChange(range: DateRange): void;
  onClose(): void;
}

/** It is open while it is mounted. */
export function DateRangeSheet({
  initialRange,
  onChange,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [fromDate, setFromDate] = useState<string | null>(initialRange.fromDate);
  const [toDate, setToDate] = useState<string | null>(initialRange.toDate);
  const range = fromDate && toDate && fromDate <= toDate ? { fromDate, toDate } : null;

  return (
    <Sheet isOpen onClose={onClose} title={t('notes.team.periods.custom')}>
      <DateField label={t('notes.team.fromDate')} initialValue={fromDate} onChange={setFromDate} />
      <DateField label={t('notes.team.toDate')} initialValue={toDate} onChange={setToDate} />
      <Button
        label={t('notes.team.applyDates')}
        disabledReason={range ? null : t('notes.team.datesRequired')}
        onPress={() => {
          if (range) onChange(range);
          onClose();
        }}
      />
    </Sheet>
  );
}
