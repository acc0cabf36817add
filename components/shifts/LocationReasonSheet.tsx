import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RadioList } from '@/components/ui/Choices';
import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_REASON_LENGTH } from '@/constants/limits';
import type { ClockAttempt, Clocking } from '@/hooks/useClocking';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import { formatDistance } from '@/lib/shifts/location';

const REASONS = {
  clock_in: ['elsewhere', 'wrongAddress', 'wrongLocation', 'other'],
  clock_out: ['finishedElsewhere', 'alreadyLeft', 'wrongAddress', 'wrongLocation', 'other'],
  unavailable: ['noSignal', 'locationOff', 'other'],
} as const;
type Reason = (typeof REASONS)[keyof typeof REASONS][number];

interface LocationReasonSheetProps {
  clocking: Clocking;
  attempt: ClockAttempt;
  /** Where the worker is expected, such as "Maggie’s home". */
  siteName: string;
}

/** Asks why the worker is not at the site, or why their location is unknown. */
export function LocationReasonSheet(props: LocationReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { check, kind } = props.attempt;
  return (
    <Sheet
      isOpen
      isPersistent
      onClose={props.clocking.cancel}
      title={
        check.flag === 'unavailable'
          ? t(`shifts.location.failures.${check.cause}`)
          : t('shifts.location.outsideTitle', {
              distance: formatDistance(check.distanceM),
              site: props.siteName,
            })
      }
      description={t(`shifts.location.explain.${kind}`)}
    >
      <ReasonForm {...props} />
    </Sheet>
  );
}

function ReasonForm({ clocking, attempt }: LocationReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useDeviceLinks();
  const [chosenReason, setChosenReason] = useState<Reason | null>(null);
  const [details, setDetails] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { check, kind } = attempt;
  const reasons: readonly Reason[] = REASONS[check.flag === 'unavailable' ? 'unavailable' : kind];
  // Checking the location again can change the reasons on offer.
  const reason = reasons.find((candidate) => candidate === chosenReason);
  const lacksDetails = reason === 'other' && details.trim() === '';

  async function submit(): Promise<void> {
    setHasSubmitted(true);
    if (!reason || lacksDetails) return;
    const parts = [reason !== 'other' && t(`shifts.location.reasons.${reason}`), details.trim()];
    await clocking.submitReason(parts.filter(Boolean).join(': '));
  }

  return (
    <>
      <RadioList<Reason>
        label={t('shifts.location.reasonLabel')}
        options={reasons.map((value) => ({
          value,
          label: t(`shifts.location.reasons.${value}`),
        }))}
        value={reason}
        onChange={setChosenReason}
      />
      {hasSubmitted && !reason && <FieldError message={t('shifts.location.reasonRequired')} />}
      <TextField
        label={t(
          reason === 'other' ? 'shifts.location.details' : 'shifts.location.optionalDetails',
        )}
        value={details}
        onChangeText={setDetails}
        maxLength={MAX_REASON_LENGTH / 2}
        error={hasSubmitted && lacksDetails ? t('shifts.location.detailsRequired') : null}
      />
      {clocking.errorMessage && <Notice tone="danger" message={clocking.errorMessage} />}
      <Button label={t(`shifts.actions.${kind}`)} onPress={submit} />
      <Button
        variant="secondary"
        label={t('shifts.location.checkAgain')}
        busyLabel={t('shifts.location.checking')}
        onPress={clocking.checkAgain}
      />
      {check.flag === 'unavailable' && check.cause === 'denied' && (
        <Button variant="secondary" label={t('common.openSettings')} onPress={openSettings} />
      )}
    </>
  );
}
