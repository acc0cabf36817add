import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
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
  const { outbox, reopenAsDraft, syncEngine } = useUserServices();
  const { errorMessage, run } = useAction();
  const item = useOutboxItems('note').find(({ recordId }) => recordId === noteId);
  const client = useRecord('clients', item?.payload.clientId);
  if (!item) return null;

  async function editAsDraft({ payload, lastError }: OutboxItem<'note'>): Promise<void> {
    // An addendum whose note is gone can only be sent as a note of its own.
    const parentNoteId = lastError === 'not_found' ? null : payload.parentNoteId;
    const clientName = client ? getClientName(client) : t('notes.unknownClient');
    const data = convertPayloadToDraft({ ...payload, parentNoteId }, clientName);
    const draftId = await reopenAsDraft(noteId, { kind: NOTE_DRAFT_KIND, data });
    navigation.replace('NoteEditor', { noteId: draftId });
  }

  return (
    <>
      <Notice
        tone="danger"
        message={errorMessage ?? t(`sync.failures.${getFailureKey(item.lastError)}`)}
      />
      <Row wrap>
        <Button
          isCompact
          label={t('common.tryAgain')}
          onPress={() => run(() => outbox.getState().retry(item.id).then(syncEngine.resume))}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('notes.detail.editAsDraft')}
          onPress={() => run(() => editAsDraft(item))}
        />
      </Row>
    </>
  );
}
