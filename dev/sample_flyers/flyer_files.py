"""Renders tables as flyer files. Equal input gives equal bytes."""

import csv
import io
from collections.abc import Mapping, Sequence
from itertools import accumulate, pairwise

from reportlab.lib.pagesizes import landscape, letter
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas

from sample_charts import SampleChart
from tidemark.tiers import DEFAULT_THRESHOLDS

PAGE_WIDTH, PAGE_HEIGHT = landscape(letter)
MARGIN = 40
FONT_NAME, FONT_SIZE = "Helvetica", 5
ROW_HEIGHT = 8
CELL_PADDING = 3
ROWS_PER_PAGE = 60
TITLE = "SAMPLE DATA: THESE SAILINGS AND OFFERS ARE INVENTED"
FOOTER = "TAXES, FEES AND PORT EXPENSES ARE EXTRA"


def render_chart_files(chart: SampleChart, file_format: str) -> dict[str, bytes]:
    """Return the index page and each tier's flyer, keyed by file name."""
    render_table = render_flyer_pdf if file_format == "pdf" else render_csv
    files = {f"{chart.chart_id}.pdf": render_index_pdf(chart.chart_id, DEFAULT_THRESHOLDS)}
    for tier_id, table in chart.tables.items():
        files[f"{chart.chart_id}{tier_id}.{file_format}"] = render_table(table)
    return files


def render_csv(table: Sequence[Sequence[str]], delimiter: str = ",") -> bytes:
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(table)
    return output.getvalue().encode()


def render_index_pdf(chart_id: str, thresholds: Mapping[str, int]) -> bytes:
    output = io.BytesIO()
    canvas = Canvas(output, pagesize=letter, invariant=True)
    canvas.drawString(MARGIN, 740, TITLE)
    for index, (tier_id, points) in enumerate(thresholds.items()):
        row_index, column_index = divmod(index, 2)
        x, y = 170 + 260 * column_index, 680 - 70 * row_index
        canvas.drawCentredString(x, y, chart_id + tier_id)
        canvas.drawCentredString(x, y - 20, f"{points:,} Points")
    canvas.save()
    return output.getvalue()


def render_flyer_pdf(table: Sequence[Sequence[str]]) -> bytes:
    """Draw `table` as the cruise line does: ruled, centered, with its header on every page."""
    header, *rows = table
    widths = [
        max(stringWidth(text, FONT_NAME, FONT_SIZE) for text in set(column)) + 2 * CELL_PADDING
        for column in zip(*table, strict=True)
    ]
    column_edges = list(accumulate(widths, initial=float(MARGIN)))
    output = io.BytesIO()
    canvas = Canvas(output, pagesize=(PAGE_WIDTH, PAGE_HEIGHT), invariant=True)
    for start in range(0, len(rows), ROWS_PER_PAGE):
        _draw_page(canvas, [header, *rows[start : start + ROWS_PER_PAGE]], column_edges)
    canvas.save()
    return output.getvalue()


def _draw_page(canvas: Canvas, rows: Sequence[Sequence[str]], column_edges: list[float]) -> None:
    top = PAGE_HEIGHT - MARGIN - 2 * ROW_HEIGHT
    row_edges = [top - index * ROW_HEIGHT for index in range(len(rows) + 1)]
    canvas.setFont(FONT_NAME, FONT_SIZE)
    canvas.setLineWidth(0.25)
    canvas.drawCentredString(PAGE_WIDTH / 2, PAGE_HEIGHT - MARGIN, TITLE)
    canvas.grid(column_edges, row_edges)
    for cells, bottom in zip(rows, row_edges[1:], strict=True):
        for text, (left, right) in zip(cells, pairwise(column_edges), strict=True):
            canvas.drawCentredString((left + right) / 2, bottom + 2, text)
    canvas.drawCentredString(PAGE_WIDTH / 2, MARGIN, FOOTER)
    canvas.showPage()
