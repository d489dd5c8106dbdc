"""Parses the numeric cells: dollar amounts, points and guest counts."""

import re

from tidemark.errors import InvalidValueError
from tidemark.text import build_key

_BLANK_VALUES = {"", "-", "--", "\u2013", "\u2014", "n/a", "na", "none", "null"}
# Amounts are whole, so a separator before three digits can only group thousands.
_WHOLE_NUMBER = r"(?P<digits>[1-9][0-9]{0,2}(?:[,. '][0-9]{3}){1,2}|[0-9]{1,9})(?:[.,]00?)?"
_DOLLAR_SIGN = r"(?:(?:us ?)?\$|usd)?"
_DOLLARS = rf"{_DOLLAR_SIGN} ?{_WHOLE_NUMBER} ?{_DOLLAR_SIGN} ?"
_FREE_PLAY = re.compile(rf"{_DOLLARS}(?:free ?play|fp)?")
_ONBOARD_CREDIT = re.compile(rf"{_DOLLARS}(?:obc|on ?board credit)?")
_POINTS = re.compile(rf"{_WHOLE_NUMBER} ?(?:points|pts)?")
_GUESTS = re.compile(r"(?:(?:cruise fare|room) for )?(1|2|one|two)(?: ?guests?)?")


def parse_free_play(text: str) -> int | None:
    return _parse_dollars(text, _FREE_PLAY, "FreePlay")


def parse_onboard_credit(text: str) -> int | None:
    return _parse_dollars(text, _ONBOARD_CREDIT, "onboard credit")


def parse_points(text: str) -> int:
    match = _POINTS.fullmatch(text.lower())
    if not match:
        raise InvalidValueError("points", text, "is not a whole number such as 2,000")
    return _convert_to_integer(match)


def parse_guest_count(text: str) -> int | None:
    if text.lower() in _BLANK_VALUES:
        return None
    match = _GUESTS.fullmatch(build_key(text))
    if not match:
        raise InvalidValueError(
            "offer type", text, "is not 'Cruise Fare For 1 Guest' or 'Cruise Fare For 2 Guests'"
        )
    return 1 if match[1] in ("1", "one") else 2


def _parse_dollars(text: str, pattern: re.Pattern[str], field_name: str) -> int | None:
    if text.lower() in _BLANK_VALUES:
        return None
    match = pattern.fullmatch(text.lower())
    if not match:
        raise InvalidValueError(
            field_name, text, f"is not a whole dollar amount of {field_name} such as $100"
        )
    return _convert_to_integer(match)


def _convert_to_integer(match: re.Match[str]) -> int:
    return int(re.sub("[^0-9]", "", match["digits"]))
