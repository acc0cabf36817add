import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import { useAuthorName } from '@/hooks/useNotes';
import { useRecord } from '@/hooks/useRecords';
import { useSyncProblem } from '@/hooks/useSyncSummary';
import { useTimeFormatter } from '@/hooks/useTime';
import { getThreadSyncState, type NoteThread } from '@/lib/notes/thread';

import { OnCallNotice } from './OnCallNotice';

const EMERGENCY_NUMBER = '000';

export function EmergencyNotice(): ReactElement {
  const { t } = useTranslation();
  const { callPhone } = useDeviceLinks();
  return (
    <Notice
      tone="danger"
      icon="phone"
      message={t('incidents.emergency')}
      action={{ label: t('incidents.callEmergency'), onPress: () => callPhone(EMERGENCY_NUMBER) }}
    />
  );
}

/** Warns, while an incident is being written, that it cannot be sent. */
export function OfflineIncidentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const problem = useSyncProblem();
  return problem && <OnCallNotice icon="wifi-off" message={t('incidents.status.offlineDraft')} />;
}

/** Tells an incident's author who knows about it so far. */
export function IncidentStatusNotice({ thread }: { thread: NoteThread }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const getAuthorName = useAuthorName();
  const receipt = useRecord('incidentReceipts', thread.note.id);

  if (thread.note.syncState !== 'synced') {
    return <OnCallNotice icon="clock" message={t(`incidents.status.${thread.note.syncState}`)} />;
  }
  if (getThreadSyncState(thread) !== 'synced') {
    return <OnCallNotice icon="clock" message={t('incidents.status.addendumUnsent')} />;
  }
  if (!receipt) return null;
  if (receipt.acknowledgedAt && receipt.acknowledgedById) {
    return (
      <Notice
        tone="success"
        title={t('incidents.status.acknowledged', {
          name: getAuthorName(receipt.acknowledgedById),
        })}
        message={t(receipt.closedAt ? 'incidents.status.closed' : 'incidents.status.open', {
          time: formatter.formatDayAndTime(receipt.acknowledgedAt),
        })}
      />
    );
  }
  if (receipt.alertedAt)
    return <OnCallNotice icon="bell" message={t('incidents.status.alerted')} />;
  return <Notice tone="info" icon="send" message={t('incidents.status.sent')} />;
}
