"""Outside services. An entry point chooses the implementations and passes them to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from verandah.integrations.mail import Mailer
from verandah.integrations.object_store import ObjectStore


@dataclass(frozen=True)
class Integrations:
    object_store: ObjectStore
    mailer: Mailer


def get_integrations() -> Integrations:
    return cast(Integrations, current_app.extensions["verandah_integrations"])
