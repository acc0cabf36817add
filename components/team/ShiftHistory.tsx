import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, type ListRowProps } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTimeFormatter } from '@/hooks/useTime';
import { useWorkedTimesText } from '@/hooks/useWorkedTimesText';
import type { Schemas } from '@/lib/api/types';
import { getFirstName } from '@/lib/people/names';
import { formatDistance } from '@/lib/shifts/location';
import { listHistory, type HistoryEntry, type TeamShift } from '@/lib/team/teamShift';

/** Every clock event, request and correction. A correction hides none of them. */
export function ShiftHistory({ detail }: { detail: TeamShift }): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const describeTimes = useWorkedTimesText();
  const entries = listHistory(detail);
  const getName = (userId: string): string =>
    getFirstName(detail.staff.find(({ id }) => id === userId)?.displayName ?? '');

  function describeLocation({ distanceM, locationFlag }: Schemas['ClockEvent']): string {
    if (distanceM === null) return t('team.shift.noLocation');
    return t(locationFlag === 'ok' ? 'team.shift.onSite' : 'team.shift.outside', {
      distance: formatDistance(distanceM),
    });
  }

  function describeEntry({ kind, record, time }: HistoryEntry): ListRowProps {
    const lines = [
      formatter.formatDayAndTime(time),
      kind === 'clockEvent' && describeLocation(record),
      record.reason && `“${record.reason}”`,
    ];
    const subtitle = lines.filter(Boolean).join('\n');
    if (kind === 'clockEvent') {
      const title = t(`team.shift.events.${record.kind}`, { name: getName(record.authorId) });
      return { icon: record.kind === 'clock_in' ? 'log-in' : 'log-out', title, subtitle };
    }
    const times = describeTimes(record);
    return kind === 'request'
      ? {
          icon: 'send',
          title: t('team.shift.requested', { name: getName(record.authorId), times }),
          subtitle,
        }
      : {
          icon: 'check-circle',
          title: t('team.shift.corrected', { name: getName(record.coordinatorId), times }),
          subtitle,
        };
  }

  return (
    <Section title={t('team.shift.history')}>
      {entries.length === 0 ? (
        <Text variant="supporting">{t('team.shift.noHistory')}</Text>
      ) : (
        <ListGroup>
          {entries.map((entry) => (
            <ListRow key={entry.record.id} {...describeEntry(entry)} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
