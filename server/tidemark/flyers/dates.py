"""Parses sail dates. The order of day and month in 06/12/2026 is decided once per file."""

import re
from collections.abc import Collection, Iterable
from datetime import date, datetime
from enum import Enum, auto

from tidemark.errors import InvalidValueError

_TIME_SUFFIX = re.compile(
    r"[ T]\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[AP]M)?(Z|[+-]\d\d:?\d\d)?$", re.IGNORECASE
)
_WEEKDAY_PREFIX = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+", re.IGNORECASE)
_ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th)\b")
_YEAR_LAST = re.compile(r"(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d\d|\d{4})")
# The cruise line's own export format, which is month first.
_EXPORT_FORMAT = re.compile(r"\d\d/\d\d/\d\d")
# How the XLSX reader renders a date cell; this one has a day that could be a month.
_SWAPPABLE_DATE_CELL = re.compile(r"\d{4}-\d\d-(0[1-9]|1[0-2]) 00:00:00")
_UNAMBIGUOUS_FORMATS = (
    *(
        layout.format(month=month, year=year)
        for layout in ("{month} %d {year}", "%d {month} {year}")
        for month in ("%B", "%b")
        for year in ("%Y", "%y")
    ),
    "%Y %m %d",
    "%Y %b %d",
)


class DateOrder(Enum):
    MONTH_FIRST = auto()
    DAY_FIRST = auto()


def infer_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order shown by the first of `texts` that has only one reading."""
    return next(filter(None, map(_find_only_order, texts)), None)


def has_swapped_date_cells(texts: Collection[str]) -> bool:
    """Return whether a spreadsheet in the other date order has converted part of `texts`.

    It turns 06/12/26 into a date cell with day and month swapped, and leaves 11/14/26 as text.
    """
    other_texts = [text for text in texts if not _SWAPPABLE_DATE_CELL.fullmatch(text)]
    return 0 < len(other_texts) < len(texts) and all(map(_find_only_order, other_texts))


def parse_sail_date(text: str, order: DateOrder | None) -> date:
    date_text = _strip_weekday_and_time(text)
    if match := _YEAR_LAST.fullmatch(date_text):
        is_ambiguous = int(match[1]) != int(match[2]) and not _EXPORT_FORMAT.fullmatch(date_text)
        if order is None and is_ambiguous:
            raise InvalidValueError(
                "sail date", text, "could be month first or day first; write it as YYYY-MM-DD"
            )
        day_and_month = "%d %m" if order is DateOrder.DAY_FIRST else "%m %d"
        formats: Iterable[str] = (f"{day_and_month} %Y", f"{day_and_month} %y")
        cause = "is not a valid date in the day and month order of the file's other dates"
    else:
        date_text = re.sub(r"^(\d{4})(\d\d)(\d\d)$", r"\1 \2 \3", date_text)
        formats = _UNAMBIGUOUS_FORMATS
        cause = "is not a date such as 'July 2, 2026' or 2026-07-02"
        if date_text.isdigit():
            cause = "is a number; format the spreadsheet column as a date"

    words = re.findall(r"[^-/., ]+", _ORDINAL_SUFFIX.sub("", date_text.lower()))
    normalized = " ".join("sep" if word == "sept" else word for word in words)
    for date_format in formats:
        try:
            sail_date = datetime.strptime(normalized, date_format).date()
        except ValueError:
            continue
        if not 2000 <= sail_date.year <= 2099:
            raise InvalidValueError("sail date", text, "is outside the years 2000 to 2099")
        return sail_date
    raise InvalidValueError("sail date", text, cause)


def _find_only_order(text: str) -> DateOrder | None:
    if match := _YEAR_LAST.fullmatch(_strip_weekday_and_time(text)):
        first, second = int(match[1]), int(match[2])
        if first <= 12 < second:
            return DateOrder.MONTH_FIRST
        if second <= 12 < first:
            return DateOrder.DAY_FIRST
    return None


def _strip_weekday_and_time(text: str) -> str:
    return _WEEKDAY_PREFIX.sub("", _TIME_SUFFIX.sub("", text))
