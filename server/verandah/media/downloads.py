from dataclasses import dataclass
from datetime import datetime

from verandah.audit import record_audit_event
from verandah.integrations import get_integrations
from verandah.integrations.object_store import SIGNED_URL_LIFETIME
from verandah.models.base import TenantModel


@dataclass(frozen=True)
class SignedUrl:
    url: str
    expires_at: datetime


def create_download_url(record: TenantModel, key: str, mime: str, now: datetime) -> SignedUrl:
    """Sign a URL for one of `record`'s objects, and audit the access."""
    record_audit_event("download", record)
    url = get_integrations().object_store.create_signed_url(key, mime)
    return SignedUrl(url, now + SIGNED_URL_LIFETIME)
