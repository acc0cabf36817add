import { replaceParentId } from '@/lib/sync/outboxItem';

import type { CoreServices } from './coreServices';
import type { Draft } from './drafts';
import type { UploadsStore } from './media/uploads';

/** Changes to a draft that also reach its files and its addenda. */
export interface DraftActions {
  /** Replaces a record that the server refused with a draft, and returns the draft's id. */
  reopenAsDraft(recordId: string, content: Pick<Draft, 'kind' | 'data'>): Promise<string>;
  discardDraft(draftId: string): Promise<void>;
}

export function createDraftActions(
  { adapters, drafts, outbox, serverClock, syncEngine }: CoreServices,
  uploads: UploadsStore,
): DraftActions {
  async function moveAddendumDrafts(parentId: string, newParentId: string): Promise<void> {
    for (const draft of Object.values(drafts.getState().drafts)) {
      const data = replaceParentId(draft.data, parentId, newParentId);
      if (data !== draft.data) await drafts.getState().save({ ...draft, data });
    }
  }

  return {
    async reopenAsDraft(recordId, content) {
      // `recordId` can belong to a conflicting record on the server.
      const id = adapters.crypto.createUuid();
      await drafts.getState().save({ ...content, id, updatedAt: serverClock.getIsoNow() });
      await uploads.getState().moveDraft(recordId, id);
      await outbox.getState().moveAddenda(recordId, id);
      await moveAddendumDrafts(recordId, id);
      // The refused record is removed last, so an interruption loses nothing.
      const refusedItem = outbox.getState().items.find((item) => item.recordId === recordId);
      if (refusedItem) await outbox.getState().remove([refusedItem.id]);
      return id;
    },

    async discardDraft(draftId) {
      // The files go first, because only the draft leads the user to them.
      await uploads.getState().discardDraft(draftId);
      await drafts.getState().remove(draftId);
      // An addendum that waited for the draft is now refused, which lets the user edit it.
      void syncEngine.sync();
    },
  };
}
