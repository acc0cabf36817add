import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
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
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map(({ label, value, isShort }) => (
            <Column key={label} gap="none" style={isShort ? styles.shortFact : styles.longFact}>
              <Text variant="supporting">{label}</Text>
              <Text selectable>{value || t('incidents.removedDetail')}</Text>
            </Column>
          ))}
        </View>
      )}
    </>
  );
}

interface Fact {
  label: string;
  value: string;
  /** Short facts share a line. */
  isShort: boolean;
}

function useIncidentFacts(): (incident?: Incident | null) => Fact[] {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const getCategoryName = useCategoryName();
  return (incident) => {
    if (!incident) return [];
    const shortValues = {
      severity: t(`incidents.severities.${incident.severity}`),
      category: getCategoryName(incident.category),
      occurredAt: formatter.formatDayAndTime(incident.occurredAt),
      reportable: t(incident.reportable ? 'incidents.reportableYes' : 'common.no'),
    };
    return [
      ...(['severity', 'category', 'occurredAt', 'reportable'] as const).map((name) => ({
        label: t(`incidents.labels.${name}`),
        value: shortValues[name],
        isShort: true,
      })),
      ...INCIDENT_TEXT_FIELDS.map((name) => ({
        label: t(`incidents.labels.${name}`),
        value: incident[name] ?? '',
        isShort: false,
      })),
    ];
  };
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  shortFact: { flexGrow: 1, flexBasis: 140 },
  longFact: { width: '100%' },
});
