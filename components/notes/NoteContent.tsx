import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCategoryName } from '@/hooks/useIncidents';
import { useTimeFormatter } from '@/hooks/useTime';
import type { Schemas } from '@/lib/api/types';
import { INCIDENT_TEXT_FIELDS } from '@/lib/notes/noteForm';

type Incident = Schemas['IncidentPayload'];

interface NoteContentProps {
  note: Pick<Schemas['NotePayload'], 'body' | 'goals' | 'incident'>;
  /** The details that an addendum revises; only what differs from them is shown. */
  previousIncident?: Incident | null;
}

/** A note's text, goals and incident details, for the inside of a card. */
export function NoteContent({ note, previousIncident }: NoteContentProps): ReactElement {
  const { t } = useTranslation();
  const listFacts = useIncidentFacts();
  const previousFacts = listFacts(previousIncident);
  const facts = listFacts(note.incident).filter(
    ({ value }, index) => value !== (previousFacts[index]?.value ?? ''),
  );

  return (
    <>
      <Text selectable>{note.body}</Text>
      {note.goals?.map((goal) => (
        <Row key={goal}>
          <Icon name="target" size={16} color="success" />
          <Text variant="supporting">{t('notes.goal', { goal })}</Text>
        </Row>
      ))}
      {facts.length > 0 && <Divider />}
      {facts.map(({ label, value }) => (
        <Column key={label} gap="none">
          <Text variant="supporting">{label}</Text>
          <Text selectable>{value || t('incidents.removedDetail')}</Text>
        </Column>
      ))}
    </>
  );
}

function useIncidentFacts(): (incident?: Incident | null) => { label: string; value: string }[] {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const getCategoryName = useCategoryName();
  return (incident) => {
    if (!incident) return [];
    return [
      {
        label: t('incidents.labels.severity'),
        value: t(`incidents.severities.${incident.severity}`),
      },
      { label: t('incidents.labels.category'), value: getCategoryName(incident.category) },
      {
        label: t('incidents.labels.occurredAt'),
        value: formatter.formatDayAndTime(incident.occurredAt),
      },
      {
        label: t('incidents.labels.reportable'),
        value: t(incident.reportable ? 'incidents.reportableYes' : 'common.no'),
      },
      ...INCIDENT_TEXT_FIELDS.map((name) => ({
        label: t(`incidents.labels.${name}`),
        value: incident[name] ?? '',
      })),
    ];
  };
}
