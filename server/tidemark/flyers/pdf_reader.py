"""Reads a PDF tier flyer or index page."""

import re
from collections.abc import Iterator
from contextlib import closing

import pypdfium2
import pypdfium2.raw as pdfium

from tidemark.errors import FlyerError
from tidemark.flyers.columns import Column, is_header
from tidemark.flyers.limits import MAX_PAGE_COUNT
from tidemark.flyers.pdf_layout import align_cells, get_texts, join_wrapped_lines
from tidemark.flyers.pdf_text import Line, extract_lines
from tidemark.flyers.tables import (
    MAX_FOOTER_CELL_COUNT,
    Record,
    TableRow,
    extract_records,
    has_offer_content,
)
from tidemark.text import clean_text

END_MARKER_SEARCH_BYTES = 1024
MIN_SCAN_PAGE_COVERAGE = 0.4

_INDEX_ENTRY = re.compile(
    r"\b(?P<code>[0-9]{4}[A-Z]+[0-9]+[A-Z]?)\b(?:\W+(?P<points>[0-9][0-9,.]*)\s*Points)?",
    re.IGNORECASE,
)


def read_pdf_records(file_name: str, content: bytes) -> Iterator[Record]:
    # PDFium recovers what it can from a truncated file, which would drop rows silently.
    if b"%%EOF" not in content[-END_MARKER_SEARCH_BYTES:]:
        raise FlyerError(file_name, "PDF is truncated; download it again")
    try:
        with pypdfium2.PdfDocument(content) as document:
            if len(document) > MAX_PAGE_COUNT:
                raise FlyerError(file_name, f"PDF exceeds the limit of {MAX_PAGE_COUNT} pages")
            yield from _read_pages(file_name, document)
    except pypdfium2.PdfiumError as error:
        if error.err_code in (pdfium.FPDF_ERR_PASSWORD, pdfium.FPDF_ERR_SECURITY):
            raise FlyerError(file_name, "PDF is encrypted; save it without a password") from error
        raise FlyerError(file_name, f"PDF is damaged ({error})") from error


def _read_pages(file_name: str, document: pypdfium2.PdfDocument) -> Iterator[Record]:
    header: Line = []
    for page_number, page in enumerate(document, start=1):
        location = f"{file_name}, page {page_number}"
        with closing(page):
            text_page = page.get_textpage()
            text = text_page.get_text_range()
            lines = join_wrapped_lines(extract_lines(text_page, page.get_rotation()))
            if _is_scanned(page, lines):
                raise FlyerError(
                    location, "page is a scanned image, not text; use the original PDF"
                )

        page_header = next((line for line in lines if is_header(get_texts(line))), None)
        if page_header:
            header = page_header
        elif index_records := _read_index_records(location, text):
            yield from index_records
            continue
        elif header:
            # The table continues from the previous page, below any running title.
            while lines and _is_running_title(lines[0]):
                del lines[0]
            lines.insert(0, header)
        yield from extract_records(_build_table_rows(location, lines))


def _is_scanned(page: pypdfium2.PdfPage, lines: list[Line]) -> bool:
    if not lines:
        return any(page.get_objects())
    if any(has_offer_content(get_texts(line)) for line in lines):
        return False
    # A scan may carry a stamp or page number as text.
    width, height = page.get_size()
    images = page.get_objects(filter=[pdfium.FPDF_PAGEOBJ_IMAGE])
    return any(
        (right - left) * (top - bottom) > MIN_SCAN_PAGE_COVERAGE * width * height
        for left, bottom, right, top in (image.get_bounds() for image in images)
    )


def _is_running_title(line: Line) -> bool:
    return len(line) <= MAX_FOOTER_CELL_COUNT and not has_offer_content(get_texts(line))


def _build_table_rows(page_location: str, lines: list[Line]) -> Iterator[TableRow]:
    header: Line = []
    row_number = 0
    for line in lines:
        cells = get_texts(line)
        if is_header(cells):
            header, location = line, page_location
        elif header:
            row_number += 1
            cells, location = align_cells(line, header), f"{page_location}, row {row_number}"
        else:
            location = page_location
        yield TableRow(location, cells)


def _read_index_records(location: str, text: str) -> list[Record]:
    """Return the page's pairs of offer code and points; empty unless it is an index page."""
    entries = list(_INDEX_ENTRY.finditer(clean_text(text)))
    if not any(entry["points"] for entry in entries):
        return []
    for entry in entries:
        if not entry["points"]:
            raise FlyerError(location, f"offer code {entry['code']!r} is not followed by points")
    return [
        Record(location, {Column.OFFER_CODE: entry["code"], Column.POINTS: entry["points"]})
        for entry in entries
    ]
