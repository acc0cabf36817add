import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOutboxItems } from '@/hooks/useOutbox';
import { useRecord } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserServices } from '@/hooks/useServices';
import { convertPayloadToDraft, NOTE_DRAFT_KIND } from '@/lib/notes/draft';
import { getClientName } from '@/lib/people/names';
import { getFailureKey } from '@/lib/sync/describeOutboxItem';
import type { OutboxItem } from '@/lib/sync/outboxItem';

/** The reason that the server refused a note, and the next steps. */
export function FailedNoteActions({ noteId }: { noteId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { adapters, drafts, media, outbox, serverClock, syncEngine } = useUserServices();
  const getErrorMessage = useErrorMessage();
  const item = useOutboxItems('note').find(({ recordId }) => recordId === noteId);
  const client = useRecord('clients', item?.payload.clientId);
  const [error, setError] = useState<unknown>(null);
  if (!item) return null;

  async function editAsDraft({
    id,
    recordId,
    payload,
    lastError,
  }: OutboxItem<'note'>): Promise<void> {
    // An addendum whose note is gone can only be sent as a note of its own.
    const parentNoteId = lastError === 'not_found' ? null : payload.parentNoteId;
    // The old id can belong to a conflicting record on the server.
    const draftId = adapters.crypto.createUuid();
    const clientName = client ? getClientName(client) : t('notes.unknownClient');
    await drafts.getState().save({
      id: draftId,
      kind: NOTE_DRAFT_KIND,
      updatedAt: serverClock.getIsoNow(),
      data: convertPayloadToDraft({ ...payload, parentNoteId }, clientName),
    });
    await media.uploads.getState().moveDraft(recordId, draftId);
    await outbox.getState().remove([id]);
    navigation.replace('NoteEditor', { noteId: draftId, clientId: payload.clientId });
  }

  return (
    <>
      <Notice
        tone="danger"
        message={
          error ? getErrorMessage(error) : t(`sync.failures.${getFailureKey(item.lastError)}`)
        }
      />
      <Row wrap>
        <Button
          isCompact
          label={t('common.tryAgain')}
          onPress={() => outbox.getState().retry(item.id).then(syncEngine.resume, setError)}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('notes.detail.editAsDraft')}
          onPress={() => editAsDraft(item).catch(setError)}
        />
      </Row>
    </>
  );
}
