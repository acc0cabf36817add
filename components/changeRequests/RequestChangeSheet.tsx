import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormRadioField } from '@/components/portal/FormRadioField';
import { FormSheet } from '@/components/portal/FormSheet';
import { DateTimeField } from '@/components/ui/DateTimeFields';
import { Notice } from '@/components/ui/Notice';
import { FormTextField } from '@/components/ui/TextField';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { MAX_REASON_LENGTH } from '@/constants/limits';
import { useChangeRequestForm } from '@/hooks/portal/useChangeRequestForm';
import { useOrganisation } from '@/hooks/useRecords';
import { useClockValue, useTimeFormatter, useToday } from '@/hooks/useTime';
import { isShortNotice } from '@/lib/portal/changeRequests';
import { CHANGE_REQUEST_KINDS, type ChangeRequestValues } from '@/lib/portal/formSchemas';
import type { Visit } from '@/lib/portal/visits';
import { countDaysBetween } from '@/lib/time/plainDate';

/** A visit can move this many days in either direction. */
const MAX_DAY_OFFSET = 21;

export function RequestChangeSheet(props: { visit: Visit; onClose(): void }): ReactElement {
  const { visit, onClose } = props;
  const { t } = useTranslation();
  const { formatDay, formatSpan } = useTimeFormatter();
  const onlineForm = useChangeRequestForm(visit, onClose);
  const { control } = onlineForm.form;
  const kind = useWatch({ control, name: 'kind' });
  const options = CHANGE_REQUEST_KINDS.map((value) => ({
    value,
    label: t(`portal.request.kinds.${value}`),
  }));

  return (
    <FormSheet
      title={t('portal.request.title')}
      description={`${formatDay(visit.startAt)}, ${formatSpan(visit.startAt, visit.endAt)}`}
      onlineForm={onlineForm}
      submitLabel={t('portal.request.send')}
      onClose={onClose}
    >
      <FormRadioField
        control={control}
        name="kind"
        label={t('portal.request.kindLabel')}
        options={options}
      />
      {kind === 'reschedule' && <ProposedTimeField control={control} visit={visit} />}
      {kind === 'cancel' && <FeeWarning visit={visit} />}
      <FormTextField
        control={control}
        name="reason"
        label={t('portal.request.reason')}
        hint={kind === 'other' ? t('portal.request.otherHint') : undefined}
        multiline
        minLines={2}
        maxLength={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
}

function ProposedTimeField(props: {
  control: Control<ChangeRequestValues>;
  visit: Visit;
}): ReactElement {
  const { t } = useTranslation();
  const { getDate } = useTimeFormatter();
  const { field, fieldState } = useController({ control: props.control, name: 'proposedStart' });
  const dayOffset = countDaysBetween(useToday(), getDate(props.visit.startAt));
  return (
    <DateTimeField
      label={t('portal.request.newTime')}
      dayRange={[Math.max(0, dayOffset - MAX_DAY_OFFSET), dayOffset + MAX_DAY_OFFSET]}
      initialValue={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

function FeeWarning({ visit }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation();
  const noticeDays = useOrganisation()?.cancellationNoticeDays ?? 0;
  const mayBeCharged = useClockValue((now) => isShortNotice(visit, noticeDays, now));
  useAnnouncement(mayBeCharged ? t('portal.request.feeTitle') : null);
  if (!mayBeCharged) return null;
  return (
    <Notice
      tone="warning"
      title={t('portal.request.feeTitle')}
      message={t('portal.request.fee', { count: noticeDays })}
    />
  );
}
