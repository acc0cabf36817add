"""The records that every role caches: their organisation, and people's names."""

from marshmallow import fields
from sqlalchemy import Select, select

from verandah.access.viewer import Viewer
from verandah.models.organisations import AustralianState, Organisation
from verandah.models.users import ALL_ROLES, Role, User
from verandah.schemas import Choice, ResponseSchema
from verandah.working_set import SyncedCollection


class OrganisationSchema(ResponseSchema):
    id = fields.UUID()
    code = fields.String()
    name = fields.String()
    timezone = fields.String()
    state = Choice(AustralianState)
    on_call_phone = fields.String(allow_none=True)
    contact_email = fields.String()
    cancellation_notice_days = fields.Integer()


class PersonSchema(ResponseSchema):
    """Every role receives it, so it holds no contact details."""

    id = fields.UUID()
    display_name = fields.String()
    role = Choice(Role)


def select_organisation(viewer: Viewer) -> Select[Organisation]:
    return select(Organisation).where(Organisation.id == viewer.org_id)


def select_own_user(viewer: Viewer) -> Select[User]:
    return select(User).where(User.org_id == viewer.org_id, User.id == viewer.user_id)


ORGANISATIONS = SyncedCollection(
    "organisations", ALL_ROLES, Organisation, OrganisationSchema(), select_organisation
)
# The manifest adds everyone whom another collection names in its `person_id_column`.
PEOPLE = SyncedCollection("people", ALL_ROLES, User, PersonSchema(), select_own_user)
