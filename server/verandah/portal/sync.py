from verandah.working_set import SyncedCollection

COLLECTIONS: list[SyncedCollection] = []
