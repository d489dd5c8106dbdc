"""Reads delimited text."""

import csv
import io
import re
from collections import deque
from collections.abc import Iterable, Iterator
from itertools import islice

from tidemark.errors import FlyerError
from tidemark.flyers import limits
from tidemark.flyers.columns import REQUIRED_FLYER_COLUMNS, is_header
from tidemark.flyers.tables import Record, TableRow, extract_records, has_offer_content

DELIMITERS = ",;\t|"

_FILLED_LINE = re.compile(r"\w[^\r\n]*")


def read_csv_records(file_name: str, content: bytes) -> Iterator[Record]:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        line_number = content.count(b"\n", 0, error.start) + 1
        raise FlyerError(
            f"{file_name}, line {line_number}", "text is not UTF-8; save the file as CSV UTF-8"
        ) from error
    lines = [line[0] for line in islice(_FILLED_LINE.finditer(text), 2 * limits.MAX_ROW_COUNT)]
    limits.check_row_count(file_name, len(lines) - limits.HEADER_ROW_COUNT)
    return extract_records(_read_rows(file_name, text, _find_delimiter(lines)))


def _find_delimiter(lines: Iterable[str]) -> str:
    """Return the delimiter of the header line; titles and values may contain the others."""
    for line in lines:
        for delimiter in DELIMITERS:
            if is_header(line.split(delimiter)):
                return delimiter
    return DELIMITERS[0]


def _read_rows(file_name: str, text: str, delimiter: str) -> Iterator[TableRow]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    line_number = 1
    last_rows: deque[TableRow] = deque(maxlen=2)
    try:
        for cells in reader:
            location = f"{file_name}, line {line_number}"
            if reader.line_num > line_number and _contains_rows(cells, delimiter):
                raise FlyerError(location, "a quoted value is not closed")
            if any(cells):
                last_rows.append(TableRow(location, cells))
                yield last_rows[-1]
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise FlyerError(f"{file_name}, line {line_number}", f"invalid CSV: {error}") from error
    if len(last_rows) == 2 and not text.endswith(("\r", "\n")):
        previous, last = last_rows
        if len(last.cells) < len(previous.cells) and has_offer_content(last.cells):
            raise FlyerError(last.location, "file ends in the middle of a row; it is truncated")


def _contains_rows(cells: list[str], delimiter: str) -> bool:
    """Return whether an unclosed quote has pulled the following lines into one of `cells`."""
    return any(
        line.count(delimiter) >= len(REQUIRED_FLYER_COLUMNS) - 1
        for cell in cells
        for line in cell.splitlines()[1:]
    )
