from verandah.access.shifts import select_working_set_shifts
from verandah.models.shifts import ClockEvent, Shift
from verandah.models.users import STAFF_ROLES
from verandah.push import PushHandler
from verandah.shifts.clock_events import get_shift_statuses, store_clock_events
from verandah.shifts.schemas import ClockEventPayloadSchema, ShiftSchema
from verandah.working_set import SyncedCollection

COLLECTIONS = [
    SyncedCollection("shifts", STAFF_ROLES, Shift, ShiftSchema(), select_working_set_shifts),
]

PUSH_HANDLERS = [
    PushHandler(
        "clock_event",
        STAFF_ROLES,
        ClockEventPayloadSchema(),
        ClockEvent,
        store_clock_events,
        get_shift_statuses,
    ),
]
