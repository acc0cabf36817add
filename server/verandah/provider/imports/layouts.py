"""The columns of each kind of file."""

import re
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from functools import partial
from typing import Any

from verandah.models.clients import Permission
from verandah.models.imports import ImportKind
from verandah.models.users import Role, UserStatus
from verandah.provider.imports.cells import (
    build_keyword_parser,
    parse_cents,
    parse_coordinate,
    parse_digits,
    parse_identifier,
    parse_integer,
    parse_list,
    parse_paragraphs,
)
from verandah.provider.imports.columns import Blank, Column
from verandah.provider.imports.dates import parse_birth_date, parse_date, parse_time
from verandah.provider.imports.shift_times import combine_shift_times
from verandah.provider.records.changes import Values, WriteContext
from verandah.provider.records.client_details import (
    ClientLinkWriter,
    EmergencyContactWriter,
    FundingCategoryWriter,
)
from verandah.provider.records.clients import ClientWriter
from verandah.provider.records.schemas import RosterStatus
from verandah.provider.records.shifts import ShiftWriter
from verandah.provider.records.teams import TeamWriter
from verandah.provider.records.users import UserWriter
from verandah.provider.records.writer import RecordWriter

_VACANT_WORDS = {"vacant", "unassigned", "unallocated", "unfilled", "open", "tba", "tbc"}


@dataclass(frozen=True)
class Layout:
    writer_class: type[RecordWriter[Any]]
    columns: Sequence[Column]
    # Builds the fields that take several columns, or raises `FieldError`.
    combine_values: Callable[[Values], Values] = lambda values: values
    # For each such field, the column that its errors are reported on.
    error_columns: Mapping[str, str] = field(default_factory=dict)


def build_layout(kind: ImportKind, context: WriteContext) -> Layout:
    zone_info = context.organisation.zone_info
    match kind:
        case ImportKind.TEAMS:
            return Layout(TeamWriter, _TEAM_COLUMNS)
        case ImportKind.USERS:
            return Layout(UserWriter, _USER_COLUMNS)
        case ImportKind.CLIENTS:
            today = context.now.astimezone(zone_info).date()
            return Layout(ClientWriter, _build_client_columns(today))
        case ImportKind.EMERGENCY_CONTACTS:
            return Layout(EmergencyContactWriter, _EMERGENCY_CONTACT_COLUMNS)
        case ImportKind.CLIENT_LINKS:
            return Layout(ClientLinkWriter, _CLIENT_LINK_COLUMNS)
        case ImportKind.FUNDING:
            return Layout(FundingCategoryWriter, _FUNDING_COLUMNS)
        case ImportKind.SHIFTS:
            combine_values = partial(combine_shift_times, zone_info=zone_info)
            error_columns = {"start_at": "start_time", "end_at": "end_time"}
            return Layout(ShiftWriter, _SHIFT_COLUMNS, combine_values, error_columns)


_parse_role = build_keyword_parser(
    {role.value: role for role in Role},
    {"support worker": Role.WORKER, "participant": Role.CLIENT, "family": Role.NOMINEE},
)
_parse_user_status = build_keyword_parser(
    {status.value: status for status in UserStatus}, {"inactive": UserStatus.DISABLED}
)
_parse_roster_status = build_keyword_parser(
    {status.value: status for status in RosterStatus},
    {
        "canceled": RosterStatus.CANCELLED,
        **dict.fromkeys(
            ("booked", "confirmed", "published", "vacant", "in progress", "completed", "missed"),
            RosterStatus.SCHEDULED,
        ),
    },
)
_parse_permission_keyword = build_keyword_parser(
    {"all": list(Permission), "none": [], **{item.value: [item] for item in Permission}}
)
_parse_boolean = build_keyword_parser(
    {"yes": True, "no": False},
    {"y": True, "true": True, "1": True, "n": False, "false": False, "0": False},
)


def _parse_permissions(text: str) -> list[Permission]:
    keywords = parse_list(text.replace(",", ";"))
    return [permission for keyword in keywords for permission in _parse_permission_keyword(keyword)]


def _parse_worker(text: str) -> str | None:
    return None if text.casefold() in _VACANT_WORDS else parse_identifier(text)


def _parse_phone(text: str) -> str:
    # A spreadsheet that reads +61491570156 as a number drops the plus sign.
    return re.sub(r"^(?=61\d{9}$)", "+", parse_digits(text))


def _build_id_column(*aliases: str) -> Column:
    # A bare "id" is no alias: it is often a row number that every week's file repeats.
    return Column("external_id", Blank.OMITTED, parse_identifier, aliases)


_CLIENT = Column(
    "client_external_id",
    Blank.ERROR,
    parse_identifier,
    ("client id", "participant id", "client", "client name", "participant", "participant name"),
)
_PHONE_ALIASES = ("phone number", "mobile", "mobile number")
_PHONE = Column("phone", Blank.NULL, _parse_phone, _PHONE_ALIASES)
_EMAIL = Column("email", Blank.NULL, aliases=("email address",))
_SITE_LAT = Column("site_lat", Blank.NULL, parse_coordinate, ("latitude", "lat"))
_SITE_LNG = Column("site_lng", Blank.NULL, parse_coordinate, ("longitude", "lng"))

_TEAM_COLUMNS = [
    _build_id_column("team id"),
    Column("name", Blank.ERROR, aliases=("team name", "team")),
]

_USER_COLUMNS = [
    _build_id_column("user id", "staff id", "worker id", "employee id"),
    Column("username", Blank.ERROR),
    Column("display_name", Blank.ERROR, aliases=("full name", "name")),
    Column("role", Blank.ERROR, _parse_role),
    _EMAIL,
    _PHONE,
    Column("team", Blank.OMITTED, parse_list, ("teams",), field_name="team_external_ids"),
    Column("status", Blank.OMITTED, _parse_user_status),
]


def _build_client_columns(today: date) -> list[Column]:
    return [
        _build_id_column("client id", "participant id"),
        Column("full_name", Blank.ERROR, aliases=("client name", "participant name", "name")),
        Column("preferred_name", Blank.NULL),
        Column("dob", Blank.ERROR, partial(parse_birth_date, today=today), ("date of birth",)),
        Column("address", Blank.ERROR),
        _SITE_LAT,
        _SITE_LNG,
        Column("ndis_number", Blank.NULL, parse_digits, ("ndis no", "ndis")),
        Column("alerts", Blank.EMPTY_LIST, parse_list, ("alert",)),
        _PHONE,
        _EMAIL,
        Column("team", Blank.OMITTED, field_name="team_external_id"),
        Column("key_needs", Blank.EMPTY_LIST, parse_list),
        Column("goals", Blank.EMPTY_LIST, parse_list),
        Column("entry_instructions", Blank.NULL, parse_paragraphs),
        Column("care_plan_summary", Blank.NULL, parse_paragraphs),
    ]


_EMERGENCY_CONTACT_COLUMNS = [
    _build_id_column("contact id"),
    _CLIENT,
    Column("name", Blank.ERROR, aliases=("contact name",)),
    Column("relationship", Blank.ERROR),
    Column("phone", Blank.ERROR, _parse_phone, _PHONE_ALIASES),
    Column("priority", Blank.OMITTED, parse_integer),
    Column("removed", Blank.OMITTED, _parse_boolean),
]

_CLIENT_LINK_COLUMNS = [
    _build_id_column("link id"),
    Column("user_external_id", Blank.ERROR, parse_identifier, ("user id", "username", "user")),
    _CLIENT,
    Column("permissions", Blank.EMPTY_LIST, _parse_permissions, is_header_required=True),
    Column("end_date", Blank.NULL, parse_date),
]

_SHIFT_COLUMNS = [
    _build_id_column("shift id"),
    _CLIENT,
    # Under a header that is not recognised, every shift would otherwise become vacant.
    Column(
        "worker_external_id",
        Blank.NULL,
        _parse_worker,
        ("worker id", "staff id", "worker", "worker name", "support worker", "staff", "staff name"),
        is_header_required=True,
    ),
    Column("date", Blank.ERROR, parse_date, ("shift date", "start date")),
    Column("start_time", Blank.ERROR, parse_time, ("start",)),
    Column("end_time", Blank.ERROR, parse_time, ("end", "finish time", "finish")),
    Column("tasks", Blank.EMPTY_LIST, parse_list, ("task",)),
    Column("support_item", Blank.NULL, aliases=("support item number",)),
    Column("status", Blank.OMITTED, _parse_roster_status, ("shift status",)),
    Column("end_date", Blank.OMITTED, parse_date, ("finish date",)),
    Column("forms", Blank.EMPTY_LIST, parse_list, field_name="form_template_external_ids"),
    # Rosters often repeat the client's home under "address", which must not make it an outing.
    Column("outing_address", Blank.NULL, field_name="address"),
    Column("outing_lat", Blank.NULL, parse_coordinate, field_name="site_lat"),
    Column("outing_lng", Blank.NULL, parse_coordinate, field_name="site_lng"),
]

_FUNDING_COLUMNS = [
    _build_id_column("funding id"),
    _CLIENT,
    Column("name", Blank.ERROR, aliases=("category", "funding category")),
    Column("period_start", Blank.ERROR, parse_date, ("start date",)),
    Column("period_end", Blank.ERROR, parse_date, ("end date",)),
    Column("allocated", Blank.ERROR, parse_cents, field_name="allocated_cents"),
    Column("spent", Blank.ERROR, parse_cents, field_name="spent_cents"),
]
