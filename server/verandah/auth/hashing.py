import hmac
import json

from verandah.extensions import get_config


def calculate_keyed_hash(*parts: str) -> str:
    """Return an HMAC under SECRET_KEY, so that a stolen hash cannot be checked by guessing."""
    return hmac.new(
        get_config().secret_key.encode(), json.dumps(parts).encode(), "sha256"
    ).hexdigest()
