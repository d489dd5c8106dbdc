"""Reads a flyer file of any supported format."""

import hashlib
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

from tidemark.errors import FlyerError
from tidemark.flyers import limits
from tidemark.flyers.csv_reader import read_csv_records
from tidemark.flyers.pdf_reader import read_pdf_records
from tidemark.flyers.rows import FlyerRow, IndexRow, parse_records
from tidemark.flyers.tables import EXPECTED_HEADER, Record
from tidemark.flyers.xlsx_reader import read_xlsx_records

FLYER_SUFFIXES = (".pdf", ".xlsx", ".csv", ".tsv")

_PDF_SIGNATURE = b"%PDF-"
_ZIP_SIGNATURE = b"PK\x03\x04"
_OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True)
class Flyer:
    """A parsed tier flyer, index page or whole chart."""

    file_name: str
    digest: str
    rows: Sequence[FlyerRow | IndexRow]


def compute_digest(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()


def read_flyer_bytes(path: Path) -> bytes:
    try:
        limits.check_file_size(str(path), path.stat().st_size)
        return path.read_bytes()
    except OSError as error:
        raise FlyerError(str(path), error.strerror) from error


def read_flyer(path: Path) -> Flyer:
    return parse_flyer(str(path), read_flyer_bytes(path))


def parse_flyer(file_name: str, content: bytes) -> Flyer:
    """Parse every row of `content`, or raise a FlyerError that names `file_name`."""
    records = list(islice(_read_records(file_name, content), limits.MAX_ROW_COUNT + 1))
    limits.check_row_count(file_name, len(records))
    if not records:
        raise FlyerError(file_name, f"no rows found below a header ({EXPECTED_HEADER})")
    return Flyer(file_name, compute_digest(content), parse_records(records))


def _read_records(file_name: str, content: bytes) -> Iterator[Record]:
    suffix = Path(file_name).suffix.lower()
    if not content:
        raise FlyerError(file_name, "file is empty")
    if content.startswith(_PDF_SIGNATURE):
        return read_pdf_records(file_name, content)
    if content.startswith(_OLE_SIGNATURE):
        raise FlyerError(file_name, "workbook is encrypted or in XLS format; save it as plain XLSX")
    if content.startswith(_ZIP_SIGNATURE) or suffix == ".xlsx":
        return read_xlsx_records(file_name, content)
    if suffix == ".pdf":
        raise FlyerError(file_name, f"file is not a PDF; it starts with {content[:20]!r}")
    return read_csv_records(file_name, content)
