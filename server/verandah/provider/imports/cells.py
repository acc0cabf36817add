"""Parsers of a cell's text. Each raises `ValueError` with the cause, and none guesses."""

import re
import unicodedata
from collections.abc import Callable, Mapping
from decimal import Decimal
from typing import TypeVar

T = TypeVar("T")

_SPREADSHEET_ERRORS = frozenset(
    {"#DIV/0!", "#N/A", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#SPILL!", "#VALUE!", "#ERROR!"}
)
# White space, NUL, and the zero-width and direction marks that come with pasted text.
_PADDING = " \t\r\n\0\u200b\u200e\u200f\u202a\u202c\u202d\ufeff"
_LIST_SEPARATOR = re.compile(r"[;|\r\n]")
# The two ways to make a spreadsheet keep a leading zero: '0491 and ="0491".
_TEXT_GUARD = re.compile(r"""'(?P<prefixed>[\d+].*)|="(?P<formula>.*)\"""")
_EXPONENT = re.compile(r"\d(\.\d+)?E\+\d+", re.IGNORECASE)
_WHOLE_DECIMAL = re.compile(r"(\d+)\.0")
_CURRENCY = re.compile(r"(AU?)?\$|AUD|\s", re.IGNORECASE)
_MAX_AMOUNT_LENGTH = 30
_POINT_AMOUNT = re.compile(r"([1-9]\d{0,2}(,\d{3})+|\d+)(\.\d{0,2}|\.\d\d00+)?|\.\d\d?", re.ASCII)
_COMMA_AMOUNT = re.compile(r"([1-9]\d{0,2}(\.\d{3})+|\d+),\d\d?", re.ASCII)
_DECIMAL = re.compile(r"[+-]?\d+([.,]\d+)?(E[+-]?\d{1,2})?", re.ASCII | re.IGNORECASE)
_INTEGER = re.compile(r"(\d{1,9})([.,]0+)?", re.ASCII)


def clean_cell(text: str) -> str:
    if not text.isascii():
        text = unicodedata.normalize("NFC", text.replace("\N{NO-BREAK SPACE}", " "))
    return text.strip(_PADDING).strip()


def check_cell(text: str) -> None:
    if text in _SPREADSHEET_ERRORS:
        raise ValueError("The cell holds a spreadsheet error; correct its formula.")


def normalise_symbols(text: str) -> str:
    """Return `text` with ASCII digits, spaces and minus signs."""
    return re.sub("[\u2010-\u2015\u2212]", "-", unicodedata.normalize("NFKC", text))


def normalise_keyword(text: str) -> str:
    """Return the form in which headers and keywords are compared: letters and digits only."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text).casefold())


def parse_line(text: str) -> str:
    return " ".join(text.split())


def parse_paragraphs(text: str) -> str:
    return "\n".join(text.splitlines())


def parse_list(text: str) -> list[str]:
    """Split at semicolons, bars and line breaks. A comma is part of an item."""
    return [item for part in _LIST_SEPARATOR.split(text) if (item := parse_line(part))]


def parse_identifier(text: str) -> str:
    """Return an id or other digit string that a spreadsheet may have treated as a number."""
    if guard := _TEXT_GUARD.fullmatch(text):
        text = guard["prefixed"] or guard["formula"]
    _check_not_rounded(text)
    whole_number = _WHOLE_DECIMAL.fullmatch(text)
    return whole_number[1] if whole_number else parse_line(text)


def parse_digits(text: str) -> str:
    """Return a phone or NDIS number without the separators of a number format."""
    return re.sub(r"[\s.,-]", "", normalise_symbols(parse_identifier(text)))


def parse_integer(text: str) -> int:
    _check_not_rounded(text)
    match = _INTEGER.fullmatch(normalise_symbols(text))
    if match is None:
        raise ValueError("Not a whole number.")
    return int(match[1])


def parse_coordinate(text: str) -> float:
    number = _move_minus_sign(normalise_symbols(text).rstrip("° "))
    if not _DECIMAL.fullmatch(number):
        raise ValueError("Not a number of decimal degrees, such as -33.9111.")
    return float(number.replace(",", "."))


def parse_cents(text: str) -> int:
    """Return the cents in an amount of dollars, such as `$10,250.00`."""
    _check_not_rounded(text)
    signed_amount = _CURRENCY.sub("", normalise_symbols(text))
    # The accounting format shows zero as a dash.
    if signed_amount == "-":
        return 0
    signed_amount = _move_minus_sign(signed_amount)
    amount = signed_amount.removeprefix("-")
    # Converting a long number to `int` takes quadratic time.
    if len(amount) > _MAX_AMOUNT_LENGTH:
        raise ValueError(f"Not an amount: it is longer than {_MAX_AMOUNT_LENGTH} characters.")
    if _POINT_AMOUNT.fullmatch(amount):
        dollars = Decimal(amount.replace(",", ""))
    elif _COMMA_AMOUNT.fullmatch(amount):
        dollars = Decimal(amount.replace(".", "").replace(",", "."))
    else:
        raise ValueError("Not an amount of dollars with at most two decimals, such as $10,250.00.")
    return int(dollars * 100) * (-1 if signed_amount.startswith("-") else 1)


def build_keyword_parser(
    keywords: Mapping[str, T], synonyms: Mapping[str, T] | None = None
) -> Callable[[str], T]:
    """Return a parser that ignores case and punctuation. Its error lists only `keywords`."""
    values = {
        normalise_keyword(keyword): value
        for keyword, value in {**(synonyms or {}), **keywords}.items()
    }

    def parse_keyword(text: str) -> T:
        keyword = normalise_keyword(text)
        if keyword not in values:
            raise ValueError(f"Must be one of: {', '.join(keywords)}.")
        return values[keyword]

    return parse_keyword


def _check_not_rounded(text: str) -> None:
    # A CSV file holds what the spreadsheet displayed, so 10,250 can arrive as 1.03E+04.
    if _EXPONENT.fullmatch(text):
        raise ValueError(
            "A number in scientific notation may be rounded; change the column's format and "
            "check the value."
        )


def _move_minus_sign(number: str) -> str:
    """Rewrite the accounting forms `(5)` and `5-` as `-5`."""
    if number.startswith("(") and number.endswith(")"):
        return f"-{number[1:-1]}"
    return f"-{number[:-1]}" if number.endswith("-") else number
