"""Finds a table's columns by their headers."""

import re
from collections.abc import Mapping, Sequence
from enum import StrEnum
from functools import lru_cache

from tidemark.errors import CatalogError
from tidemark.text import build_key

MIN_HEADER_MATCH_COUNT = 3


class Column(StrEnum):
    OFFER_CODE = "Offer Code"
    SHIP = "Ship"
    PORT = "Departure Port"
    SAIL_DATE = "Sail Date"
    ITINERARY = "Itinerary"
    NIGHTS = "Nights"
    CABIN = "Stateroom Type"
    OFFER_TYPE = "Offer Type"
    FREE_PLAY = "Next Cruise Bonus"
    ONBOARD_CREDIT = "Next Cruise OBC"
    POINTS = "Points"


INDEX_COLUMNS = (Column.OFFER_CODE, Column.POINTS)
REQUIRED_FLYER_COLUMNS = (
    Column.OFFER_CODE,
    Column.SHIP,
    Column.PORT,
    Column.SAIL_DATE,
    Column.ITINERARY,
    Column.CABIN,
)

# Where a table has several headers for one column, the earliest here wins, after its own name.
_ALIASES: Mapping[Column, Sequence[str]] = {
    Column.OFFER_CODE: ["Code"],
    Column.SHIP: ["Ship Name"],
    Column.PORT: ["Home Port", "Departs", "Port"],
    Column.SAIL_DATE: ["Sailing Date", "Departure Date", "Date"],
    Column.ITINERARY: ["Destination"],
    Column.CABIN: [
        "Next Cruise Bonus Stateroom Type",
        "Stateroom",
        "Cabin Type",
        "Room Type",
        "Cabin",
        "Category",
        "Offer",
    ],
    Column.OFFER_TYPE: ["Guests"],
    Column.FREE_PLAY: ["Next Cruise FreePlay", "FreePlay"],
    Column.ONBOARD_CREDIT: ["Next Cruise Onboard Credit", "Onboard Credit", "OBC"],
    Column.POINTS: ["Min Points"],
}
# Ignoring a header with one of these words would silently drop the optional column's values.
_KEYWORDS = {
    Column.OFFER_TYPE: re.compile("offertype|guestcount|ofguests"),
    Column.FREE_PLAY: re.compile("freeplay|bonus"),
    Column.ONBOARD_CREDIT: re.compile("^obc|obc$|credit"),
}


def _build_header_key(text: str) -> str:
    return build_key(text).replace(" ", "")


_COLUMNS_BY_KEY = {
    _build_header_key(name): (column, rank)
    for column in Column
    for rank, name in enumerate([column.value, *_ALIASES.get(column, [])])
}


@lru_cache(maxsize=4096)
def _match_header_cell(text: str) -> tuple[Column, int] | None:
    return _COLUMNS_BY_KEY.get(_build_header_key(text))


def recognize_columns(cells: Sequence[str]) -> set[Column]:
    return {match[0] for match in map(_match_header_cell, cells) if match}


def is_header(cells: Sequence[str]) -> bool:
    columns = recognize_columns(cells)
    return len(columns) >= MIN_HEADER_MATCH_COUNT or columns.issuperset(INDEX_COLUMNS)


def find_column_indexes(header_cells: Sequence[str]) -> dict[Column, int]:
    """Return the index of each recognized column of a tier flyer or an index table."""
    matches = [
        (*match, index)
        for index, match in enumerate(map(_match_header_cell, header_cells))
        if match
    ]
    indexes: dict[Column, int] = {}
    ranks: dict[Column, int] = {}
    for column, rank, index in sorted(matches):
        if column not in indexes:
            indexes[column], ranks[column] = index, rank
        elif rank == ranks[column]:
            raise CatalogError(f"column {header_cells[index]!r} appears twice in the header")

    is_index = Column.POINTS in indexes and Column.SHIP not in indexes
    required_columns = INDEX_COLUMNS if is_index else REQUIRED_FLYER_COLUMNS
    missing_names = [repr(column.value) for column in required_columns if column not in indexes]
    if missing_names:
        raise CatalogError(f"header has no column {', '.join(missing_names)}")
    for text in header_cells:
        if not is_index and not _match_header_cell(text):
            _check_ignored_header(text, indexes)
    return indexes


def _check_ignored_header(text: str, indexes: Mapping[Column, int]) -> None:
    for column, keywords in _KEYWORDS.items():
        if column not in indexes and keywords.search(_build_header_key(text)):
            raise CatalogError(
                f"column {text!r} is unknown; rename it to {column.value!r} or remove it"
            )
