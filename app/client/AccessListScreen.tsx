import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { ActingFor } from '@/components/portal/ActingFor';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ErrorState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAccessList } from '@/hooks/portal/useAccessList';
import { useLinkedClient } from '@/hooks/portal/useLinkedClients';
import type { Schemas } from '@/lib/api/types';
import { formatDateWithYear } from '@/lib/time/plainDate';

type Person = Schemas['PersonWithAccess'];

const ROLES = ['nominee', 'worker', 'coordinator'] as const;

export function AccessListScreen({ route }: ScreenProps<'AccessList'>): ReactElement {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const { data, error, isPending, refetch } = useAccessList(clientId);
  return (
    <ActingFor client={useLinkedClient(clientId)}>
      <StackScreen title={t('portal.access.title')} onRefresh={refetch}>
        {isPending && <Skeleton heights={[120, 170, 120]} />}
        {error && <ErrorState error={error} onRetry={refetch} />}
        {data && !error && <PeopleByRole people={data.items} />}
      </StackScreen>
    </ActingFor>
  );
}

function PeopleByRole({ people }: { people: readonly Person[] }): ReactElement {
  const { t } = useTranslation();
  const roles = ROLES.filter((role) => people.some((person) => person.role === role));
  return (
    <>
      {roles.map((role) => (
        <Section key={role} title={t(`portal.access.groups.${role}`)}>
          <Text variant="supporting">{t(`portal.access.descriptions.${role}`)}</Text>
          <ListGroup>
            {people
              .filter((person) => person.role === role)
              .map((person) => (
                <PersonRow key={person.id} person={person} />
              ))}
          </ListGroup>
        </Section>
      ))}
      <Notice message={t('portal.access.change')} />
    </>
  );
}

function PersonRow({ person }: { person: Person }): ReactElement {
  const { displayName, role, permissions, endDate } = person;
  const { t } = useTranslation();
  return (
    <>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        value={endDate && t('portal.access.until', { date: formatDateWithYear(endDate) })}
        subtitle={
          role === 'nominee' && permissions.length === 0 ? t('portal.access.noPermissions') : null
        }
      />
      {role === 'nominee' && permissions.length > 0 && (
        <Row wrap gap="xs" style={styles.permissions}>
          {permissions.map((permission) => (
            <Badge
              key={permission}
              icon="check"
              label={t(`portal.access.permissions.${permission}`)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  permissions: { paddingHorizontal: 14, paddingBottom: SPACING.md },
});
