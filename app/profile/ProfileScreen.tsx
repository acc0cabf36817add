import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PortalProfileSections } from '@/components/portal/PortalProfileSections';
import { AppearanceSection } from '@/components/profile/AppearanceSection';
import { HelpSection } from '@/components/profile/HelpSection';
import { RemindersSection } from '@/components/profile/RemindersSection';
import { SecuritySection } from '@/components/profile/SecuritySection';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { TabScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useProfile } from '@/hooks/useProfile';
import { useCurrentPerson, useOrganisation } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserServices } from '@/hooks/useServices';
import { formatPhoneNumber } from '@/lib/people/phoneNumbers';
import { isStaff } from '@/lib/people/roles';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { adapters, syncEngine } = useUserServices();
  const isStaffMember = isStaff(useCurrentPerson());
  const profile = useProfile();
  const contactLines = [profile?.phone && formatPhoneNumber(profile.phone), profile?.email];

  return (
    <TabScreen title={t('common.tabs.Profile')} onRefresh={syncEngine.resume}>
      <IdentityCard />
      {!isStaffMember && <PortalProfileSections />}
      <Section title={t('profile.sections.details')}>
        <ListGroup>
          <ListRow
            icon="user"
            title={t('profile.contact.row')}
            subtitle={
              profile && (contactLines.filter(Boolean).join('\n') || t('profile.contact.none'))
            }
            onPress={() => navigation.navigate('OwnContactDetails')}
          />
        </ListGroup>
      </Section>
      <SecuritySection />
      <RemindersSection isStaff={isStaffMember} />
      <AppearanceSection />
      <HelpSection />
      <Section title={t('profile.sections.privacy')}>
        <ListGroup>
          <ListRow
            icon="trash-2"
            title={t('profile.deletion.title')}
            value={
              profile?.deletionRequestedAt && (
                <Badge tone="info" icon="clock" label={t('profile.deletion.requested')} />
              )
            }
            onPress={() => navigation.navigate('DataDeletion')}
          />
        </ListGroup>
      </Section>
      <Column gap="md" style={styles.closing}>
        <SignOutButton onShowUnsent={() => navigation.navigate('Sync')} />
        <Text variant="supporting" isCentered>
          {t('common.disclaimer')}
        </Text>
        <Text variant="supporting" isCentered>
          {t('profile.version', { version: adapters.device.appVersion })}
        </Text>
      </Column>
    </TabScreen>
  );
}

function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const { displayName, role } = useCurrentPerson();
  const organisation = useOrganisation();
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={displayName} size={60} />
        <Column gap="none" fill>
          <Text variant="heading">{displayName}</Text>
          <Text variant="supporting">{t(`profile.roles.${role}`)}</Text>
          {organisation && <Text variant="supporting">{organisation.name}</Text>}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ closing: { marginTop: SPACING.md } });
