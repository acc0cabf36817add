import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  filterByEntity,
  getSyncState,
  type OutboxEntity,
  type OutboxItem,
  type SyncState,
} from '@/lib/sync/outboxItem';

import { useUserServices } from './useServices';

/** Returns the items to overlay on cached records, oldest first. */
export function useOutboxItems<Entity extends OutboxEntity>(entity: Entity): OutboxItem<Entity>[] {
  return useStore(
    useUserServices().outbox,
    useShallow((state) => filterByEntity(state.items, entity)),
  );
}

export function useSyncState(recordId: string): SyncState {
  return useStore(useUserServices().outbox, (state) =>
    getSyncState(state.items.find((item) => item.recordId === recordId)),
  );
}

/** Returns whether the item waits for a failed record or a draft, which only the user can send. */
export function useIsBlocked({ dependsOn = '' }: OutboxItem): boolean {
  const isDraft = useStore(useUserServices().drafts, ({ drafts }) => dependsOn in drafts);
  return useSyncState(dependsOn) === 'failed' || isDraft;
}
