import json
import logging
import time
from dataclasses import asdict
from pathlib import Path

from verandah.integrations.mail import Email

logger = logging.getLogger(__name__)


class FakeMailer:
    """Writes each email to a JSON file."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def send(self, email: Email) -> None:
        self._directory.mkdir(parents=True, exist_ok=True)
        temporary_path = self._directory / f"{time.time_ns()}.tmp"
        temporary_path.write_text(json.dumps(asdict(email), indent=2))
        path = temporary_path.rename(temporary_path.with_suffix(".json"))
        logger.warning("email written to %s", path)

    def list_emails(self, recipient: str) -> list[Email]:
        """Return the emails sent to `recipient`, oldest first."""
        paths = sorted(self._directory.glob("*.json"))
        emails = [Email(**json.loads(path.read_text())) for path in paths]
        return [email for email in emails if email.recipient == recipient]
