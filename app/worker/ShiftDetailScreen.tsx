import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Directions } from '@/components/clients/Directions';
import { KeyNeeds } from '@/components/clients/KeyNeeds';
import { ConfirmationSummary } from '@/components/clockOut/ConfirmationSummary';
import { OverdueClockOutNotice } from '@/components/clockOut/OverdueClockOutNotice';
import { TaskChecklist, TaskSummary } from '@/components/clockOut/TaskSections';
import { TimesSection } from '@/components/clockOut/TimesSection';
import { ShiftForms } from '@/components/forms/ShiftForms';
import { Handover } from '@/components/notes/Handover';
import { ShiftNotes } from '@/components/notes/ShiftNotes';
import { ClientAlerts } from '@/components/shifts/ClientAlerts';
import { RemovedShiftScreen } from '@/components/shifts/RemovedShiftScreen';
import { ShiftFooter } from '@/components/shifts/ShiftFooter';
import { ShiftSummaryCard } from '@/components/shifts/ShiftSummaryCard';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { SyncStateBadge } from '@/components/sync/SyncStateBadge';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSyncState } from '@/hooks/useOutbox';
import { useRecord } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { useShiftEvidence } from '@/hooks/useShiftEvidence';
import { useShift } from '@/hooks/useShifts';
import { isClockedIn, isFinished, type Client, type Shift } from '@/lib/shifts/shift';

export function ShiftDetailScreen({ route }: ScreenProps<'ShiftDetail'>): ReactElement {
  const shift = useShift(route.params.shiftId);
  const client = useRecord('clients', shift?.clientId);
  if (!shift || !client) return <RemovedShiftScreen />;
  return <ShiftDetail key={shift.id} shift={shift} client={client} />;
}

function ShiftDetail({ shift, client }: { shift: Shift; client: Client }): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const evidence = useShiftEvidence(shift);
  const { tasks, confirmation } = evidence;
  const confirmationSyncState = useSyncState(confirmation?.id ?? '');
  const hasStarted = isClockedIn(shift) || isFinished(shift);

  return (
    <StackScreen
      title={t('shifts.title')}
      onRefresh={syncEngine.resume}
      footer={<ShiftFooter shift={shift} client={client} />}
    >
      <SyncNotice />
      <ShiftSummaryCard
        shift={shift}
        clientName={client.fullName}
        clientDetail={
          client.preferredName
            ? t('clients.preferredName', { name: client.preferredName })
            : t('clients.record')
        }
      />
      <OverdueClockOutNotice shift={shift} />
      {shift.status === 'cancelled' && isClockedIn(shift) && (
        <Notice tone="warning" message={t('shifts.cancelledWhileClockedIn')} />
      )}
      <ClientAlerts alerts={client.alerts} />
      {!hasStarted && (
        <>
          <Handover shift={shift} />
          <Directions client={client} otherAddress={shift.address} />
        </>
      )}
      {confirmation && (
        <Section title={t('clockOut.summary.title')}>
          <ConfirmationSummary
            confirmation={confirmation}
            badge={<SyncStateBadge state={confirmationSyncState} />}
          />
        </Section>
      )}
      {hasStarted && !confirmation ? (
        <TaskChecklist shiftId={shift.id} tasks={tasks} />
      ) : (
        <TaskSummary tasks={tasks} />
      )}
      <KeyNeeds client={client} />
      <ShiftForms shift={shift} />
      <ShiftNotes shift={shift} />
      {isClockedIn(shift) && <Handover shift={shift} />}
      {hasStarted && <Directions client={client} otherAddress={shift.address} />}
      <TimesSection shift={shift} evidence={evidence} />
    </StackScreen>
  );
}
