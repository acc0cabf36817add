from contextlib import contextmanager
from unittest.mock import patch

from sqlalchemy import text

from verandah.extensions import db


def _check_constraints():
    db.session.flush()
    db.session.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))
    db.session.execute(text("SET CONSTRAINTS ALL DEFERRED"))


@contextmanager
def roll_back_requests():
    """Replace each commit with its constraint checks, so every request meets the same rows."""
    with patch.object(db.session, "commit", _check_constraints):
        yield
