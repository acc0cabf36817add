import { useCallback, useMemo, useRef, useState } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';

import type { Draft } from '@/stores/drafts';

import { useUserServices } from './useServices';

/** Returns the drafts of one kind, newest first. `schema` must be a constant. */
export function useDrafts<Data>(kind: string, schema: z.ZodType<Data>): Draft<Data>[] {
  const drafts = useStore(useUserServices().drafts, (state) => state.drafts);
  return useMemo(
    () =>
      Object.values(drafts)
        .filter((draft) => draft.kind === kind)
        .flatMap((draft) => {
          const result = schema.safeParse(draft.data);
          return result.success ? [{ ...draft, data: result.data }] : [];
        })
        .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt)),
    [drafts, kind, schema],
  );
}

export type DraftSaveState = 'unsaved' | 'saved' | 'failed';

interface DraftSaver {
  saveState: DraftSaveState;
  /** Call it on every change. Changes made during a write are saved together after it. */
  saveDraft(data: unknown): void;
  deleteDraft(): Promise<void>;
}

export function useDraftSaver(kind: string, id: string): DraftSaver {
  const { drafts, serverClock } = useUserServices();
  const [saveState, setSaveState] = useState<DraftSaveState>(() =>
    id in drafts.getState().drafts ? 'saved' : 'unsaved',
  );
  const queue = useRef<{ next: Draft | null; isWriting: boolean }>({
    next: null,
    isWriting: false,
  });

  const saveDraft = useCallback(
    (data: unknown) => {
      queue.current.next = { id, kind, data, updatedAt: serverClock.getIsoNow() };
      if (!queue.current.isWriting) void writeQueuedDrafts();

      async function writeQueuedDrafts(): Promise<void> {
        queue.current.isWriting = true;
        while (queue.current.next) {
          const draft = queue.current.next;
          queue.current.next = null;
          await drafts
            .getState()
            .save(draft)
            .then(
              () => setSaveState('saved'),
              () => setSaveState('failed'),
            );
        }
        queue.current.isWriting = false;
      }
    },
    [drafts, id, kind, serverClock],
  );

  const deleteDraft = useCallback(async () => {
    queue.current.next = null;
    await drafts.getState().remove(id);
    setSaveState('unsaved');
  }, [drafts, id]);

  return { saveState, saveDraft, deleteDraft };
}
