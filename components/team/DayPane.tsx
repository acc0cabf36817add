import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShiftStatusBadge } from '@/components/shifts/ShiftStatusBadge';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { DaySelector } from '@/components/ui/DaySelector';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/List';
import { WORKING_SET_DAYS } from '@/constants/limits';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useTeamDay } from '@/hooks/useTeamShifts';
import { useTimeFormatter, useToday } from '@/hooks/useTime';
import type { Schemas } from '@/lib/api/types';
import type { ShiftProgress } from '@/lib/team/teamShift';
import { listDays, type PlainDate } from '@/lib/time/plainDate';

import { PagedList } from './PagedList';
import { ProgressFilter } from './ProgressFilter';

export function DayPane(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [chosenDay, setChosenDay] = useState<PlainDate>();
  const [progress, setProgress] = useState<ShiftProgress>();
  const day = chosenDay ?? today;
  const query = useTeamDay(day, progress);
  const summary = query.data?.pages[0];
  const lateBefore = summary ? Date.parse(summary.lateBefore) : 0;
  return (
    <PagedList
      query={query}
      renderItem={(item) => (
        <TeamShiftRow
          item={item}
          isLate={item.shift.status === 'scheduled' && Date.parse(item.shift.startAt) < lateBefore}
        />
      )}
      emptyState={
        <EmptyState
          icon="calendar"
          title={t('team.day.emptyTitle')}
          message={t(progress ? 'team.day.noMatchMessage' : 'team.day.emptyMessage')}
          action={
            progress && { label: t('team.day.showAll'), onPress: () => setProgress(undefined) }
          }
        />
      }
      header={
        <>
          <SyncNotice />
          <DaySelector
            label={t('team.day.label')}
            days={listDays(today, -WORKING_SET_DAYS, WORKING_SET_DAYS)}
            value={day}
            initialDay={today}
            onChange={setChosenDay}
          />
          <ProgressFilter counts={summary?.counts} value={progress} onChange={setProgress} />
        </>
      }
    />
  );
}

const TeamShiftRow = memo(function TeamShiftRow({
  item: { shift, worker, clientName },
  isLate,
}: {
  item: Schemas['ShiftSummary'];
  isLate: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatter = useTimeFormatter();
  return (
    <ListGroup>
      <ListRow
        leading={
          worker ? <Avatar name={worker.displayName} size={36} /> : <IconTile name="user-x" />
        }
        title={worker?.displayName ?? t('team.vacant')}
        subtitle={`${formatter.formatSpan(shift.startAt, shift.endAt)} · ${clientName}`}
        value={
          isLate ? (
            <Badge tone="danger" icon="clock" label={t('team.day.progress.late')} />
          ) : (
            <ShiftStatusBadge shift={shift} />
          )
        }
        trailing={null}
        onPress={() => navigation.navigate('TeamShift', { shiftId: shift.id })}
      />
    </ListGroup>
  );
});
