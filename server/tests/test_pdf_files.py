import io
import re

import pypdfium2
import pytest
from PIL import Image
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import SimpleDocTemplate, Table

from flyer_files import render_flyer_pdf, render_index_pdf
from tests.support import (
    CLEAN_ROWS,
    CLEAN_TABLE,
    EXPECTED_ROWS,
    HEADER,
    build_daily_rows,
    build_row,
    parse_content,
    render_rows,
)
from tidemark.errors import FlyerError


def parse_pdf(content):
    return parse_content(content, "flyer.pdf")


def assert_refused(content, message):
    with pytest.raises(FlyerError, match=re.escape(message)):
        parse_pdf(content)


def render_styled_table(table, *styles, repeat_header=True):
    """Lay `table` out with ReportLab's own table engine, left-aligned by default."""
    output = io.BytesIO()
    commands = [(name, (0, 0), (-1, -1), value) for name, value in styles]
    flowable = Table(table, style=commands, repeatRows=int(repeat_header))
    SimpleDocTemplate(output, pagesize=(1500, 400)).build([flowable])
    return output.getvalue()


def render_drawing(draw, **canvas_options):
    canvas = Canvas(io.BytesIO(), **canvas_options)
    draw(canvas)
    return canvas.getpdfdata()


def draw_scan(canvas):
    canvas.drawImage(ImageReader(Image.new("L", (10, 10))), 0, 0, 595, 842)


def draw_stamped_scan(canvas):
    draw_scan(canvas)
    canvas.drawString(20, 20, "Received July 1")


def join_pdfs(*contents):
    with pypdfium2.PdfDocument.new() as document:
        for content in contents:
            with pypdfium2.PdfDocument(content) as source:
                document.import_pages(source)
        output = io.BytesIO()
        document.save(output)
    return output.getvalue()


def test_pdf_gives_the_same_rows_as_csv():
    assert parse_pdf(render_flyer_pdf(CLEAN_TABLE)) == EXPECTED_ROWS


def test_rows_of_every_page_are_read():
    rows = build_daily_rows(130)

    assert parse_pdf(render_flyer_pdf([HEADER, *rows])) == parse_content(render_rows(*rows))


def test_header_need_not_repeat():
    rows = build_daily_rows(40)
    content = render_styled_table([HEADER, *rows], repeat_header=False)

    assert parse_pdf(content) == parse_content(render_rows(*rows))


def test_columns_are_found_by_header():
    assert parse_pdf(render_flyer_pdf([row[::-1] for row in CLEAN_TABLE])) == EXPECTED_ROWS


def test_merged_header_of_low_tiers_is_the_cabin_column():
    header = [*HEADER[:5], "Next Cruise Bonus Stateroom Type", "Offer Type", "Next Cruise OBC"]
    cells = build_row()

    (row,) = parse_pdf(render_flyer_pdf([header, [*cells[:7], cells[8]]]))

    assert (row.offer, row.free_play_usd) == (("interior", 1, True, 25), None)


@pytest.mark.parametrize("alignment", ["LEFT", "CENTER", "RIGHT"])
def test_empty_cell_does_not_shift_the_next_one(alignment):
    content = render_styled_table([HEADER, build_row(free_play="")], ("ALIGN", alignment))

    (row,) = parse_pdf(content)

    assert (row.free_play_usd, row.offer.onboard_credit_usd) == (None, 25)


@pytest.mark.parametrize("alignment", ["TOP", "MIDDLE", "BOTTOM"])
def test_wrapped_cells_are_joined(alignment):
    header = [*HEADER[:8], "Next Cruise\nOBC"]
    wrapped_row = build_row(
        ship="Wonder\nOf The Seas",
        itinerary="4 Night\nBahamas & Perfect\nDay Cruise",
        cabin="Interior -\nGTY",
    )

    content = render_styled_table([header, wrapped_row, CLEAN_ROWS[1]], ("VALIGN", alignment))

    assert parse_pdf(content) == EXPECTED_ROWS


@pytest.mark.parametrize("horizontal_alignment", ["LEFT", "CENTER"])
@pytest.mark.parametrize("vertical_alignment", ["TOP", "MIDDLE", "BOTTOM"])
@pytest.mark.parametrize("wrapped_count", [1, len(HEADER)])
def test_wrapped_headers_are_joined(wrapped_count, vertical_alignment, horizontal_alignment):
    header = [name.replace(" ", "\n") for name in HEADER[:wrapped_count]] + HEADER[wrapped_count:]
    styles = ("VALIGN", vertical_alignment), ("ALIGN", horizontal_alignment)

    assert parse_pdf(render_styled_table([header, *CLEAN_ROWS], *styles)) == EXPECTED_ROWS


@pytest.mark.parametrize("rotation", [90, 180, 270])
def test_rotated_page_is_read_as_displayed(rotation):
    def draw(canvas):
        canvas.setPageRotation(rotation)
        canvas.translate(1000, 1000)
        canvas.rotate(rotation)
        table = Table(CLEAN_TABLE)
        table.wrapOn(canvas, 2000, 2000)
        table.drawOn(canvas, -600, 0)

    assert parse_pdf(render_drawing(draw, pagesize=(2000, 2000))) == EXPECTED_ROWS


def test_page_of_terms_is_skipped():
    terms = render_drawing(lambda canvas: canvas.drawString(50, 700, "Terms and conditions apply"))

    assert parse_pdf(join_pdfs(render_flyer_pdf(CLEAN_TABLE), terms)) == EXPECTED_ROWS


def test_index_page_gives_thresholds():
    rows = parse_pdf(render_index_pdf("2609C", {"VIP1": 70_000, "03A": 4_000, "10": 400}))

    assert [(str(row.offer_code), row.min_points) for row in rows] == [
        ("2609CVIP1", 70_000),
        ("2609C03A", 4_000),
        ("2609C10", 400),
    ]


def test_index_entry_without_points_is_refused():
    def draw(canvas):
        canvas.drawString(50, 700, "2607C01 25,000 Points")
        canvas.drawString(50, 650, "2607C02")

    assert_refused(render_drawing(draw), "page 1: offer code '2607C02' is not followed by points")


def test_error_names_page_row_and_value():
    table = [HEADER, *build_daily_rows(61), build_row(cabin="Hammock")]

    assert_refused(render_flyer_pdf(table), "flyer.pdf, page 2, row 2: cabin 'Hammock' is unknown")


def test_last_row_without_an_offer_code_is_not_taken_for_a_footer():
    assert_refused(render_flyer_pdf([*CLEAN_TABLE, build_row(code="")]), "row 3: offer code ''")


@pytest.mark.parametrize("draw", [draw_scan, draw_stamped_scan])
def test_scanned_page_is_refused(draw):
    content = join_pdfs(render_flyer_pdf(CLEAN_TABLE), render_drawing(draw))

    assert_refused(content, "page 2: page is a scanned image")


def test_encrypted_pdf_is_refused():
    assert_refused(render_drawing(Canvas.showPage, encrypt="password"), "PDF is encrypted")


def test_truncated_pdf_is_refused():
    assert_refused(render_flyer_pdf(CLEAN_TABLE)[:-100], "PDF is truncated")


def test_damaged_pdf_is_refused():
    assert_refused(b"%PDF-1.4\nnothing\n%%EOF", "PDF is damaged")


def test_web_page_saved_as_pdf_file_is_refused():
    assert_refused(b"<!doctype html>", "file is not a PDF")


def test_pdf_over_500_pages_is_refused():
    content = render_drawing(lambda canvas: [canvas.showPage() for _ in range(501)])

    assert_refused(content, "limit of 500 pages")
