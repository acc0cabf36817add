import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ShiftSummaryCard } from '@/components/shifts/ShiftSummaryCard';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { MissingSiteNotice } from '@/components/team/MissingSiteNotice';
import { ShiftHistory } from '@/components/team/ShiftHistory';
import { REASON_ICONS } from '@/components/team/ShiftReviewRow';
import { TeamShiftNotes } from '@/components/team/TeamShiftNotes';
import { WorkerCard } from '@/components/team/WorkerCard';
import { WorkerOutcomes } from '@/components/team/WorkerOutcomes';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAcceptReviews } from '@/hooks/useAcceptReviews';
import { useTeamShift } from '@/hooks/useTeamShifts';
import { useWorkedTimesText } from '@/hooks/useWorkedTimesText';
import { getErrorKind } from '@/lib/api/errors';
import { shortenAddress } from '@/lib/shifts/shift';
import { listWorkerReasons, listWorkers } from '@/lib/team/teamShift';

export function TeamShiftScreen({ route }: ScreenProps<'TeamShift'>): ReactElement {
  const { t } = useTranslation();
  const describeTimes = useWorkedTimesText();
  const { data: detail, error, refetch } = useTeamShift(route.params.shiftId);
  const { errorMessage, accept } = useAcceptReviews();

  // A refusal means that access has ended, so an earlier copy is not shown either.
  if (!detail || getErrorKind(error) === 'refused') {
    return (
      <StackScreen title={t('team.shift.title')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton heights={[190, 64, 140]} />
        )}
      </StackScreen>
    );
  }

  const { review, proposedTimes } = detail;
  const workers = listWorkers(detail);
  return (
    <StackScreen
      title={t('team.shift.title')}
      onRefresh={refetch}
      footer={
        review?.status === 'open' && (
          <>
            {errorMessage && <Notice tone="danger" message={errorMessage} />}
            <Text variant="supporting" isCentered>
              {proposedTimes
                ? t('team.accept.records', { times: describeTimes(proposedTimes) })
                : t('team.accept.changesNothing')}
            </Text>
            <Button label={t('team.accept.action')} onPress={() => accept([review])} />
          </>
        )
      }
    >
      <SyncNotice />
      <ShiftSummaryCard
        shift={detail.shift}
        clientName={detail.clientName}
        clientDetail={shortenAddress(detail.address)}
      />
      {review?.pendingReasons.map((reason) => (
        <Notice
          key={reason}
          tone="warning"
          icon={REASON_ICONS[reason]}
          title={`${t(`team.reviews.reasons.${reason}`)}.`}
          message={t(`team.reviews.explanations.${reason}`)}
        >
          {listWorkerReasons(detail, reason).map((text, index) => (
            <Text key={index} variant="label">{`“${text}”`}</Text>
          ))}
        </Notice>
      ))}
      {(review?.status === 'accepted' || review?.status === 'corrected') && (
        <Notice tone="success" message={t(`team.shift.decided.${review.status}`)} />
      )}
      <MissingSiteNotice detail={detail} />
      {workers.map((worker) => (
        <WorkerCard key={worker.id} detail={detail} worker={worker} />
      ))}
      <ShiftHistory detail={detail} />
      <TeamShiftNotes shift={detail.shift} />
      {workers.map((worker) => (
        <WorkerOutcomes key={worker.id} detail={detail} worker={worker} />
      ))}
    </StackScreen>
  );
}
