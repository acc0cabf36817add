"""Pairs each sent record with the stored record that it updates."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Sequence
from typing import Any
from uuid import UUID

from verandah.provider.records.changes import Change, ModelT
from verandah.provider.records.references import normalise_name

Key = tuple[Hashable, ...]


def build_key(values: Iterable[Any]) -> Key:
    return tuple(normalise_name(value) if isinstance(value, str) else value for value in values)


def get_external_id(record: object) -> str | None:
    external_id: str | None = getattr(record, "external_id")  # noqa: B009
    return external_id


def match_by_external_id(changes: Sequence[Change[ModelT]], stored: Sequence[ModelT]) -> None:
    records = {get_external_id(record): record for record in stored}
    for change in changes:
        if external_id := change.sent_values.get("external_id"):
            change.stored = records.get(external_id)


def match_by_key(
    changes: Sequence[Change[ModelT]],
    keyed_records: Iterable[tuple[Key, ModelT]],
    get_sent_key: Callable[[Change[ModelT]], Key],
    choose_record: Callable[[Change[ModelT], list[ModelT]], ModelT | None],
) -> None:
    """Match the changes that are still unmatched. A stored record matches at most one.

    A record that is sent with a new external id can only claim a stored record that has none.
    """
    matched_ids: set[UUID] = {change.stored.id for change in changes if change.stored}
    records_by_key: dict[Key, list[ModelT]] = defaultdict(list)
    for key, record in keyed_records:
        if record.id not in matched_ids:
            records_by_key[key].append(record)
    if not records_by_key:
        return
    for change in changes:
        if change.stored is not None:
            continue
        candidates = [
            record
            for record in records_by_key.get(get_sent_key(change), [])
            if record.id not in matched_ids and not (change.external_id and get_external_id(record))
        ]
        if candidates and (chosen_record := choose_record(change, candidates)):
            change.stored = chosen_record
            matched_ids.add(chosen_record.id)
