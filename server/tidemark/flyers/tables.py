"""Separates a table's records from its titles, headers and footers, for every file format."""

import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from typing import NamedTuple

from tidemark.errors import CatalogError, FlyerError
from tidemark.flyers.columns import REQUIRED_FLYER_COLUMNS, Column, find_column_indexes, is_header
from tidemark.text import clean_text

MAX_FOOTER_CELL_COUNT = 3
EXPECTED_HEADER = ", ".join(REQUIRED_FLYER_COLUMNS)

_LETTER_OR_DIGIT = re.compile(r"[^\W_]")
_OFFER_CODE_OR_SHIP = re.compile(
    r"[0-9O]{4}[A-Z]+[0-9]|\w+(?: \w+)? of the seas\W*$", re.IGNORECASE
)
# Values that identify an optional column whose header is misspelled or has been renamed.
_OPTIONAL_COLUMN_VALUES = {
    Column.OFFER_TYPE: re.compile(r"cruise fare for [12] guests?", re.IGNORECASE),
    Column.FREE_PLAY: re.compile(r"\$[0-9,]+ free ?play", re.IGNORECASE),
}


class TableRow(NamedTuple):
    location: str
    cells: Sequence[str]


class Record(NamedTuple):
    location: str
    values: Mapping[Column, str]


def has_offer_content(cells: Iterable[str]) -> bool:
    return any(map(_OFFER_CODE_OR_SHIP.match, cells))


def extract_records(rows: Iterable[TableRow]) -> Iterator[Record]:
    """Yield the records of one CSV file, sheet or page.

    Text above a header or below the last record is skipped. Any other row is a record, so
    that an unreadable one is reported by the row parser instead of being dropped.
    """
    indexes: dict[Column, int] = {}
    header_length = 0
    possible_footer: TableRow | None = None
    for location, raw_cells in rows:
        cells = [clean_text(cell) for cell in raw_cells]
        filled_count = len(cells) - cells.count("")
        # An index table's rows are narrower than a flyer's footer.
        is_wide = filled_count > MAX_FOOTER_CELL_COUNT or 0 < len(indexes) <= filled_count
        if not any(map(_LETTER_OR_DIGIT.search, cells)):
            continue
        if is_header(cells):
            indexes = _read_header(location, cells)
            header_length, possible_footer = len(cells), None
        elif not indexes:
            if is_wide and has_offer_content(cells):
                raise FlyerError(location, f"row has no header above it ({EXPECTED_HEADER})")
        elif not is_wide and not has_offer_content(cells):
            possible_footer = possible_footer or TableRow(location, cells)
        elif possible_footer:
            text = " ".join(filter(None, possible_footer.cells))
            raise FlyerError(possible_footer.location, f"row {text!r} is incomplete")
        elif any(cells[header_length:]):
            raise FlyerError(
                location,
                f"row has {len(cells)} cells and the header has {header_length}; "
                f"quote any value that contains the delimiter (last cell: {cells[-1]!r})",
            )
        else:
            _check_optional_columns(location, cells, indexes)
            cells += [""] * (header_length - len(cells))
            yield Record(location, {column: cells[index] for column, index in indexes.items()})


def _check_optional_columns(
    location: str, cells: Sequence[str], indexes: Mapping[Column, int]
) -> None:
    for column, pattern in _OPTIONAL_COLUMN_VALUES.items():
        if column not in indexes and (value := next(filter(pattern.fullmatch, cells), None)):
            raise FlyerError(location, f"{value!r} is not under the header {column.value!r}")


def _read_header(location: str, cells: Sequence[str]) -> dict[Column, int]:
    try:
        return find_column_indexes(cells)
    except CatalogError as error:
        raise FlyerError(location, error) from error
