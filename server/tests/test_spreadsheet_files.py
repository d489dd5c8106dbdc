import io
import re
import zipfile
from datetime import date, datetime

import pytest

from flyer_files import render_csv
from tests.support import (
    CLEAN_ROWS,
    CLEAN_TABLE,
    EXPECTED_ROWS,
    HEADER,
    build_row,
    parse_content,
    render_rows,
    render_xlsx,
)
from tidemark.errors import FlyerError
from tidemark.flyers import limits
from tidemark.flyers.reader import read_flyer


def map_cells(transform):
    return [[transform(cell) for cell in row] for row in CLEAN_TABLE]


EQUIVALENT_TABLES = {
    "title rows": [["July offers; final"], ["2607C05"], [], *CLEAN_TABLE],
    "empty rows": [HEADER, [], CLEAN_ROWS[0], [" "] * 9, ["---"] * 9, CLEAN_ROWS[1], []],
    "footer": [*CLEAN_TABLE, ["Taxes and fees are extra"]],
    "footer that names a ship": [*CLEAN_TABLE, ["Not valid on Star of the Seas."]],
    "repeated header": [HEADER, CLEAN_ROWS[0], ["Page 1"], HEADER, CLEAN_ROWS[1]],
    "reordered columns": [row[::-1] for row in CLEAN_TABLE],
    "extra columns": [["Notes", *HEADER, "Date"], *(["a\nb", *row, "c"] for row in CLEAN_ROWS)],
    "upper case": map_cells(str.upper),
    "lower case": map_cells(str.lower),
    "stray spaces": map_cells(lambda cell: f" {cell.replace(' ', ' ' + chr(0xA0))} "),
}


def assert_refused(content, message, file_name="flyer.csv"):
    with pytest.raises(FlyerError, match=re.escape(message)):
        parse_content(content, file_name)


def test_clean_row_gives_every_field():
    row = parse_content(render_csv(CLEAN_TABLE))[0]

    assert row.offer_code == ("2607C", "05")
    assert row.departure == (date(2026, 11, 14), "wonder")
    assert row.sailing == (
        "Oasis",
        "Miami, Florida",
        "Bahamas",
        4,
        "4 Night Bahamas & Perfect Day Cruise",
    )
    assert row.offer == ("interior", 1, True, 25)
    assert row.free_play_usd == 100


@pytest.mark.parametrize("table", EQUIVALENT_TABLES.values(), ids=EQUIVALENT_TABLES)
class TestEquivalentTables:
    def test_csv_gives_the_clean_rows(self, table):
        assert parse_content(render_csv(table)) == EXPECTED_ROWS

    def test_xlsx_gives_the_clean_rows(self, table):
        assert parse_content(render_xlsx(Offers=table), "flyer.xlsx") == EXPECTED_ROWS


@pytest.mark.parametrize("delimiter", [";", "\t"])
def test_delimiter_comes_from_the_header_line(delimiter):
    table = [["Offers, July, 2026"], *CLEAN_TABLE]

    assert parse_content(render_csv(table, delimiter)) == EXPECTED_ROWS


def test_byte_order_mark_is_ignored():
    assert parse_content(b"\xef\xbb\xbf" + render_csv(CLEAN_TABLE)) == EXPECTED_ROWS


def test_real_date_and_number_cells_give_the_clean_row():
    row = build_row(sail_date=datetime(2026, 11, 14), free_play=100, credit=25.0)

    assert parse_content(render_xlsx(Offers=[HEADER, row]), "flyer.xlsx") == EXPECTED_ROWS[:1]


def test_every_sheet_with_a_header_is_read():
    content = render_xlsx(Notes=[["Read me"]], A=CLEAN_TABLE[:2], B=[HEADER, CLEAN_ROWS[1]])

    assert parse_content(content, "flyer.xlsx") == EXPECTED_ROWS


def test_cabin_column_named_offer_without_offer_type():
    table = [[*HEADER[:5], "Offer"], build_row()[:6]]

    assert parse_content(render_csv(table))[0].offer == ("interior", None, True, None)


def test_index_table_gives_thresholds():
    (row,) = parse_content(b'Offer Code,Points\n2609CVIP1,"70,000"\n')

    assert (row.offer_code, row.min_points) == (("2609C", "VIP1"), 70_000)


def test_one_unambiguous_date_decides_the_order_of_the_others():
    content = render_rows(build_row(sail_date="02/09/2026"), build_row(sail_date="14/11/2026"))

    assert parse_content(content)[0].departure.sail_date == date(2026, 9, 2)


def test_mixed_date_orders_are_refused():
    content = render_rows(build_row(sail_date="14/11/2026"), build_row(sail_date="11/15/2026"))

    assert_refused(content, "line 3: sail date '11/15/2026' is not a valid date in the day")


def test_dates_that_a_spreadsheet_half_converted_are_refused():
    rows = [build_row(sail_date=datetime(2026, 12, 6)), build_row(sail_date="11/14/26")]

    assert_refused(render_xlsx(Offers=[HEADER, *rows]), "swapped their day and month", "flyer.xlsx")


def test_typed_date_among_date_cells_is_accepted():
    dates = [datetime(2026, 12, 6), datetime(2026, 12, 13), "11/14/26"]
    content = render_xlsx(Offers=[HEADER, *(build_row(sail_date=value) for value in dates)])

    assert [row.departure.sail_date.day for row in parse_content(content)] == [6, 13, 14]


def test_csv_error_names_file_line_and_value():
    content = render_rows(build_row(), build_row(cabin="Hammock"))

    assert_refused(content, "flyer.csv, line 3: cabin 'Hammock' is unknown")


def test_xlsx_error_names_sheet_and_row():
    content = render_xlsx(July=[HEADER, [], build_row(cabin="Hammock")])

    assert_refused(content, "flyer.xlsx, sheet 'July', row 3: cabin 'Hammock'", "flyer.xlsx")


@pytest.mark.parametrize(
    ("table", "message"),
    [
        ([HEADER], "no rows found"),
        (CLEAN_ROWS, "line 1: row has no header above it"),
        ([row[:3] + row[4:] for row in CLEAN_TABLE], "header has no column 'Sail Date'"),
        ([[*HEADER, "Ship"], *CLEAN_ROWS], "column 'Ship' appears twice"),
        ([HEADER, build_row(code="")], "line 2: offer code ''"),
        ([HEADER, build_row(), ["2607C05", "Wonder"]], "line 3: sail date ''"),
        ([HEADER, ["see note"], build_row()], "line 2: row 'see note' is incomplete"),
        ([HEADER, [*build_row(), "x"]], "line 2: row has 10 cells and the header has 9"),
        (
            [["Offer Code", "Points"], ["2607C05", "2000"], ["267C04", "3000"]],
            "line 3: offer code '267C04'",
        ),
        (
            [[*HEADER[:8], "OBC (USD)"], build_row()],
            "column 'OBC (USD)' is unknown; rename it to 'Next Cruise OBC'",
        ),
        (
            [[*HEADER[:7], "FreePlay Amount", HEADER[8]], build_row(free_play="100")],
            "column 'FreePlay Amount' is unknown",
        ),
        (
            [[*HEADER[:6], "Fare", *HEADER[7:]], build_row()],
            "'Cruise Fare For 1 Guest' is not under the header 'Offer Type'",
        ),
    ],
)
def test_malformed_table_names_the_cause(table, message):
    assert_refused(render_csv(table), message)


def test_file_cut_off_before_its_optional_cells_is_refused():
    content = render_csv(CLEAN_TABLE).partition(b",Cruise Fare For 2")[0]

    assert_refused(content, "line 3: file ends in the middle of a row")


def test_last_row_needs_no_line_break():
    assert parse_content(render_csv(CLEAN_TABLE).rstrip()) == EXPECTED_ROWS


def test_unclosed_quote_does_not_swallow_the_next_row():
    row = b"2607C05,Wonder,Miami,2026-11-14,4 Night Bahamas,Interior,"
    header = b"Offer Code,Ship,Port,Date,Itinerary,Cabin,Notes\n"

    assert_refused(header + row + b'"note\n' + row, "line 2: a quoted value is not closed")


@pytest.mark.parametrize(
    ("content", "file_name", "message"),
    [
        (b"", "flyer.csv", "file is empty"),
        (
            render_csv(CLEAN_TABLE).decode().encode("cp1252"),
            "flyer.csv",
            "save the file as CSV UTF-8",
        ),
        (render_xlsx(Offers=CLEAN_TABLE)[:-200], "flyer.xlsx", "damaged or not an XLSX workbook"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "flyer.xlsx", "encrypted or in XLS format"),
    ],
    ids=["empty", "cp1252", "truncated", "xls"],
)
def test_unreadable_file_names_the_cause(content, file_name, message):
    assert_refused(content, message, file_name)


def test_file_over_50_megabytes_is_refused(tmp_path):
    with (tmp_path / "large.csv").open("wb") as file:
        file.truncate(50 * 1024 * 1024 + 1)

    with pytest.raises(FlyerError, match="limit of 50 MB"):
        read_flyer(tmp_path / "large.csv")


@pytest.mark.parametrize("render", [render_csv, lambda table: render_xlsx(Offers=table)])
def test_row_limit_is_inclusive(monkeypatch, render):
    monkeypatch.setattr(limits, "MAX_ROW_COUNT", 2)

    assert parse_content(render(CLEAN_TABLE)) == EXPECTED_ROWS
    assert_refused(render([*CLEAN_TABLE, build_row()]), "limit of 2 rows")


def test_workbook_that_unzips_past_the_limit_is_refused(monkeypatch):
    monkeypatch.setattr(limits, "MAX_UNZIPPED_BYTES", limits.MEGABYTE)
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(2 * limits.MEGABYTE))

    assert_refused(output.getvalue(), "limit of 1 MB unzipped", "flyer.xlsx")
