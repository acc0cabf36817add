from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send(self, email: Email) -> None:
        """Deliver `email`, or raise: `OSError` for the connection, other errors for the address."""
