from sqlalchemy import Select, select

from verandah.access.viewer import Viewer
from verandah.models.users import ALL_ROLES, User
from verandah.profile.schemas import ProfileSchema
from verandah.working_set import SyncedCollection


def select_profile(viewer: Viewer) -> Select[User]:
    return select(User).where(User.org_id == viewer.org_id, User.id == viewer.user_id)


COLLECTIONS = [SyncedCollection("profiles", ALL_ROLES, User, ProfileSchema(), select_profile)]
