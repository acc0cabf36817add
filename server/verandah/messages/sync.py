from verandah.push import PushHandler
from verandah.working_set import SyncedCollection

COLLECTIONS: list[SyncedCollection] = []

PUSH_HANDLERS: list[PushHandler] = []
