"""Builders of small flyers, and shortcuts for importing them."""

import io
from datetime import date, timedelta

import openpyxl

from flyer_files import render_csv, render_index_pdf
from tidemark.chart_merge import ImportOptions
from tidemark.flyers.reader import parse_flyer
from tidemark.importer import import_flyers

TODAY = date(2026, 6, 23)
DEFAULT_CELLS = {
    "code": "2607C05",
    "ship": "Wonder Of The Seas®",
    "port": "Miami, Florida",
    "sail_date": "November 14, 2026",
    "itinerary": "4 Night Bahamas & Perfect Day Cruise",
    "cabin": "Interior - GTY",
    "offer_type": "Cruise Fare For 1 Guest",
    "free_play": "$100 FreePlay",
    "credit": "$25",
}
HEADER = [
    "Offer Code",
    "Ship",
    "Departure Port",
    "Sail Date",
    "Itinerary",
    "Stateroom Type",
    "Offer Type",
    "Next Cruise Bonus",
    "Next Cruise OBC",
]


def build_row(**cells):
    return list({**DEFAULT_CELLS, **cells}.values())


def build_daily_rows(row_count, **cells):
    """Return rows for consecutive days from 1 November 2026."""
    return [
        build_row(sail_date=str(date(2026, 11, 1) + timedelta(days=index)), **cells)
        for index in range(row_count)
    ]


def render_rows(*rows):
    return render_csv([HEADER, *rows])


def render_xlsx(**tables_by_sheet_name):
    workbook = openpyxl.Workbook(write_only=True)
    for name, table in tables_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in table:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def parse_content(content, file_name="flyer.csv"):
    """Return the parsed rows without their locations, for comparison across formats."""
    return [row._replace(location="") for row in parse_flyer(file_name, content).rows]


def build_flyer(*rows):
    return parse_flyer("flyer.csv", render_rows(*rows))


def build_index(chart_id, thresholds):
    return parse_flyer(f"{chart_id}.pdf", render_index_pdf(chart_id, thresholds))


def run_import(*flyers, today=TODAY, **options):
    return import_flyers(flyers, ImportOptions(today=today, **options))


def import_rows(*rows, **options):
    return run_import(build_flyer(*rows), **options)


CLEAN_ROWS = [
    build_row(),
    build_row(
        ship="Anthem Of The Seas®",
        port="Seward, Alaska",
        sail_date="June 4, 2027",
        itinerary="7n Southbound Alaska & Hubbard Glacier",
        cabin="Junior Suite",
        offer_type="Cruise Fare For 2 Guests",
        credit="$100",
    ),
]
CLEAN_TABLE = [HEADER, *CLEAN_ROWS]
EXPECTED_ROWS = parse_content(render_csv(CLEAN_TABLE))
