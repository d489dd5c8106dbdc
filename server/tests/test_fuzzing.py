"""Any input gives a value or a named error. Any other exception fails the test."""

import json
import re

from hypothesis import given, settings
from hypothesis import strategies as st

from flyer_files import render_csv, render_flyer_pdf
from tests.support import CLEAN_TABLE, DEFAULT_CELLS, build_row, render_rows, render_xlsx
from tidemark.errors import FlyerError, InvalidValueError
from tidemark.flyers.itineraries import parse_itinerary
from tidemark.flyers.reader import parse_flyer
from tidemark.offer_codes import parse_offer_code

VALID_FILES = {
    "flyer.csv": render_csv(CLEAN_TABLE),
    "flyer.xlsx": render_xlsx(Offers=CLEAN_TABLE),
    "flyer.pdf": render_flyer_pdf(CLEAN_TABLE),
}


@st.composite
def edit_value(draw, value, insertions):
    """Replace a short slice of a valid value, which reaches deeper than random input."""
    start = draw(st.integers(0, len(value)))
    return value[:start] + draw(insertions) + value[start + draw(st.integers(0, 4)) :]


def generate_cell(name):
    insertions = st.text(max_size=4) | st.text("0123456789O -/.,$n", max_size=4)
    return st.text() | edit_value(DEFAULT_CELLS[name], insertions)


def capture_result(error_type, parse, *args):
    try:
        return parse(*args)
    except error_type as error:
        return error


@settings(max_examples=500)
@given(generate_cell("code"))
def test_offer_code_parser(text):
    result = capture_result(InvalidValueError, parse_offer_code, text)

    assert re.match(r"offer code |[0-9]{2}(0[1-9]|1[0-2])[A-Z]+[0-9]{1,2}[A-Z]?$", str(result))


@settings(max_examples=500)
@given(generate_cell("itinerary"), st.text("0123456789 nights", max_size=8))
def test_itinerary_parser(text, nights_text):
    result = capture_result(InvalidValueError, parse_itinerary, text, nights_text)

    if isinstance(result, InvalidValueError):
        assert str(result).startswith("itinerary ")
    else:
        assert 1 <= result[0] <= 365
        assert result[1].startswith(f"{result[0]} Night")


@settings(max_examples=1000)
@given(st.sampled_from(list(DEFAULT_CELLS)), st.data())
def test_row_parser_never_drops_a_row(name, data):
    content = render_rows(build_row(), build_row(**{name: data.draw(generate_cell(name))}))

    result = capture_result(FlyerError, parse_flyer, "flyer.csv", content)

    if isinstance(result, FlyerError):
        assert str(result).startswith("flyer.csv, line 3: ")
    else:
        assert len(result.rows) == 2
        # PostgreSQL cannot store a NUL character.
        assert "\\u0000" not in json.dumps(result.rows, default=str)


@settings(max_examples=600)
@given(st.sampled_from(list(VALID_FILES)), st.data())
def test_file_readers(file_name, data):
    content = data.draw(edit_value(VALID_FILES[file_name], st.binary(max_size=4)))

    result = capture_result(FlyerError, parse_flyer, file_name, content)

    if isinstance(result, FlyerError):
        assert str(result).startswith(file_name)
    else:
        assert result.rows
