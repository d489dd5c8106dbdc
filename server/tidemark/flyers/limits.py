"""Limits on one flyer file."""

from tidemark.errors import FlyerError

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = 50 * MEGABYTE
MAX_UNZIPPED_BYTES = 250 * MEGABYTE
MAX_PAGE_COUNT = 500
MAX_ROW_COUNT = 200_000
HEADER_ROW_COUNT = 1


def check_file_size(file_name: str, byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise FlyerError(file_name, f"file exceeds the limit of {MAX_FILE_BYTES // MEGABYTE} MB")


def check_row_count(file_name: str, row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise FlyerError(file_name, f"file exceeds the limit of {MAX_ROW_COUNT:,} rows")
