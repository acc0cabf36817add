import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SwitchRow } from '@/components/ui/Choices';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import { usePreferences } from '@/hooks/usePreferences';
import { useUserServices } from '@/hooks/useServices';

export function RemindersSection({ isStaff }: { isStaff: boolean }): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useDeviceLinks();
  const [{ areRemindersEnabled }, updatePreferences] = usePreferences();
  const { isPermissionDenied } = useStore(useUserServices().reminders.status);
  return (
    <Section title={t('profile.sections.reminders')}>
      <ListGroup>
        {isStaff && (
          <SwitchRow
            icon="clock"
            title={t('profile.shiftReminders')}
            subtitle={t('profile.shiftRemindersHint')}
            isChecked={areRemindersEnabled}
            onChange={(isEnabled) => updatePreferences({ areRemindersEnabled: isEnabled })}
          />
        )}
        <ListRow
          icon="bell"
          title={t('profile.notifications')}
          subtitle={t('profile.notificationsHint')}
          onPress={() => void openSettings()}
        />
      </ListGroup>
      {isPermissionDenied && (
        <Notice
          tone="warning"
          message={t('profile.remindersBlocked')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
    </Section>
  );
}
