import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useOrganisation } from '@/hooks/useRecords';
import { useTimeFormatter } from '@/hooks/useTime';
import type { Schemas } from '@/lib/api/types';
import { isShortNotice } from '@/lib/portal/changeRequests';

/** What a coordinator should know before approving a pending request. */
export function ApprovalWarnings({
  review,
}: {
  review: Schemas['ChangeRequestReview'];
}): ReactElement {
  const { approvalBlocker, clashes, workerName, changeRequest } = review;
  const { kind, originalStart, createdAt } = changeRequest;
  const { t } = useTranslation();
  const { formatDay, formatSpan } = useTimeFormatter();
  const noticeDays = useOrganisation()?.cancellationNoticeDays ?? 0;
  if (approvalBlocker) {
    return <Notice tone="danger" message={t(`portal.review.blockers.${approvalBlocker}`)} />;
  }
  const isLate = isShortNotice({ startAt: originalStart }, noticeDays, Date.parse(createdAt));

  return (
    <>
      {clashes.map(({ id, startAt, endAt }) => (
        <Notice
          key={id}
          tone="warning"
          title={t('portal.review.clashTitle')}
          message={t('portal.review.clash', {
            name: workerName ?? '',
            times: `${formatDay(startAt)}, ${formatSpan(startAt, endAt)}`,
          })}
        />
      ))}
      {kind === 'cancel' && isLate && <Notice message={t('portal.review.shortNotice')} />}
      {kind === 'other' && <Notice message={t('portal.review.otherKind')} />}
    </>
  );
}
