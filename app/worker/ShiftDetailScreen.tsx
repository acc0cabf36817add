import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ClientAlerts } from '@/components/shifts/ClientAlerts';
import { ShiftFooter } from '@/components/shifts/ShiftFooter';
import { ShiftSummaryCard } from '@/components/shifts/ShiftSummaryCard';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { DetailRow, ListGroup, ListRow } from '@/components/ui/List';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import { useRecord } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { useShift } from '@/hooks/useShifts';
import { getAddress } from '@/lib/shifts/shift';

export function ShiftDetailScreen({ route }: ScreenProps<'ShiftDetail'>): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const { openDirections } = useDeviceLinks();
  const shift = useShift(route.params.shiftId);
  const client = useRecord('clients', shift?.clientId);

  if (!shift || !client) {
    return (
      <StackScreen title={t('shifts.title')}>
        <EmptyState
          icon="calendar"
          title={t('shifts.removedTitle')}
          message={t('shifts.removedMessage')}
        />
      </StackScreen>
    );
  }

  const address = getAddress(shift, client);
  return (
    <StackScreen
      title={t('shifts.title')}
      onRefresh={syncEngine.resume}
      footer={<ShiftFooter shift={shift} client={client} />}
    >
      <SyncNotice />
      <ShiftSummaryCard shift={shift} client={client} />
      <ClientAlerts alerts={client.alerts} />
      {shift.tasks.length > 0 && (
        <Section title={t('shifts.tasks')}>
          <ListGroup>
            {shift.tasks.map((task, index) => (
              <ListRow key={index} title={task} />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title={t('shifts.gettingThere')}>
        <ListGroup>
          <ListRow
            icon="navigation"
            title={t('shifts.directions')}
            subtitle={address}
            onPress={() => void openDirections(address)}
          />
          {client.entryInstructions && !shift.address ? (
            <DetailRow label={t('shifts.entryInstructions')} value={client.entryInstructions} />
          ) : null}
        </ListGroup>
      </Section>
      {client.keyNeeds.length > 0 && (
        <Section title={t('shifts.keyNeeds')}>
          <ListGroup>
            {client.keyNeeds.map((need, index) => (
              <ListRow key={index} title={need} />
            ))}
          </ListGroup>
        </Section>
      )}
    </StackScreen>
  );
}
