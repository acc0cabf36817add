import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import { useOrganisation } from '@/hooks/useRecords';
import { formatPhoneNumber } from '@/lib/people/phoneNumbers';

const EMERGENCY_NUMBER = '000';

export function HelpSection(): ReactElement {
  const { t } = useTranslation();
  const { callPhone } = useDeviceLinks();
  const organisation = useOrganisation();
  const phoneNumber = organisation?.onCallPhone;
  return (
    <Section title={t('profile.sections.help')}>
      <ListGroup>
        {phoneNumber ? (
          <ListRow
            icon="phone"
            title={t('profile.call', { name: organisation.name })}
            subtitle={formatPhoneNumber(phoneNumber)}
            onPress={() => void callPhone(phoneNumber)}
          />
        ) : null}
        {organisation && (
          <ListRow
            icon="mail"
            title={t('profile.helpEmail')}
            subtitle={organisation.contactEmail}
          />
        )}
        <ListRow
          icon="alert-triangle"
          title={t('profile.emergency')}
          subtitle={t('profile.emergencyHint')}
          onPress={() => void callPhone(EMERGENCY_NUMBER)}
        />
      </ListGroup>
    </Section>
  );
}
