"""Reads every sheet of an XLSX workbook."""

import io
import warnings
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import closing

import openpyxl

from tidemark.errors import FlyerError
from tidemark.flyers import limits
from tidemark.flyers.tables import Record, TableRow, extract_records

# openpyxl has no exception type of its own for a damaged workbook. XML errors are SyntaxErrors.
_DAMAGED_WORKBOOK_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
)


def read_xlsx_records(file_name: str, content: bytes) -> Iterator[Record]:
    try:
        _check_archive_limits(file_name, content)
        # openpyxl warns about styles and extensions, which do not affect cell values.
        with warnings.catch_warnings(action="ignore", category=UserWarning):
            sheets = list(_read_sheets(file_name, content))
    except _DAMAGED_WORKBOOK_ERRORS as error:
        raise FlyerError(file_name, f"file is damaged or not an XLSX workbook ({error})") from error
    for rows in sheets:
        yield from extract_records(rows)


def _check_archive_limits(file_name: str, content: bytes) -> None:
    """Refuse an oversized workbook before the much slower XML parsing."""
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > limits.MAX_UNZIPPED_BYTES:
            megabytes = limits.MAX_UNZIPPED_BYTES // limits.MEGABYTE
            raise FlyerError(file_name, f"workbook exceeds the limit of {megabytes} MB unzipped")
        for name in archive.namelist():
            if name.startswith("xl/worksheets/"):
                row_count = archive.read(name).count(b"</row>") - limits.HEADER_ROW_COUNT
                limits.check_row_count(file_name, row_count)


def _read_sheets(file_name: str, content: bytes) -> Iterator[list[TableRow]]:
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    with closing(workbook):
        for sheet in workbook.worksheets:
            # Some writers declare a smaller range than they fill.
            sheet.reset_dimensions()
            yield [
                TableRow(
                    f"{file_name}, sheet {sheet.title!r}, row {row_number}",
                    ["" if value is None else str(value) for value in values],
                )
                for row_number, values in enumerate(sheet.iter_rows(values_only=True), start=1)
                if values
            ]
