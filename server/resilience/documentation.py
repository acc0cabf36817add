"""Reads commands from docs/, so that the tests run what an operator would."""

import re
from pathlib import Path

DOCS_DIRECTORY = Path(__file__).parents[2] / "docs"


def read_code_block(page_name, heading):
    """Return the first fenced code block after `heading` in docs/`page_name`."""
    page = (DOCS_DIRECTORY / page_name).read_text()
    pattern = rf"^#+ {re.escape(heading)}$.*?^```\w*\n(.*?)^```"
    match = re.search(pattern, page, re.MULTILINE | re.DOTALL)
    assert match, f"{page_name} has no code block after heading={heading!r}"
    return match[1]
