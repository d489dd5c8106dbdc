from datetime import date

import pytest

from tidemark.cabins import parse_cabin
from tidemark.errors import InvalidValueError
from tidemark.flyers.amounts import parse_free_play, parse_guest_count, parse_onboard_credit
from tidemark.flyers.dates import DateOrder, parse_sail_date
from tidemark.flyers.itineraries import parse_itinerary
from tidemark.offer_codes import parse_offer_code
from tidemark.ports import parse_port
from tidemark.regions import derive_region
from tidemark.ships import KNOWN_SHIPS, parse_ship_id


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2607C05", ("2607C", "05")),
        ("2607a03a", ("2607A", "03A")),
        ("2607CVIP2", ("2607C", "VIP2")),
        ("2609CHN04", ("2609CHN", "04")),
        ("26O7 C O5", ("2607C", "05")),
        ("261OC1O", ("2610C", "10")),
    ],
)
def test_offer_code_splits_into_chart_and_tier(text, expected):
    assert parse_offer_code(text) == expected


@pytest.mark.parametrize("text", ["", "2607C", "2613C05", "2600C05", "26LGM103", "2607C5"])
def test_malformed_offer_code_is_refused(text):
    with pytest.raises(InvalidValueError, match=f"offer code '{text}'"):
        parse_offer_code(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("7 Night Western Caribbean Cruise", (7, "7 Night Western Caribbean Cruise")),
        ("7n Northbound Alaska", (7, "7 Night Northbound Alaska")),
        ("7night Alaska & Hubbard Glaci", (7, "7 Night Alaska & Hubbard Glacier")),
        ("12-NIGHT NEW ZEALAND", (12, "12 Night New Zealand")),
        ("7 Night Alaska Advenighture Cruise", (7, "7 Night Alaska Adventure Cruise")),
        ("14 Night Spain Transatlanighti", (14, "14 Night Spain Transatlantic")),
        ("3 Night Perfect Day CocoCay", (3, "3 Night Perfect Day CocoCay")),
        ("5 Night Cabo Overnight", (5, "5 Night Cabo Overnight")),
    ],
)
def test_itinerary_gives_nights_and_a_repaired_name(text, expected):
    assert parse_itinerary(text) == expected


def test_nights_column_supplies_a_missing_length():
    assert parse_itinerary("Ensenada Cruise", "3") == (3, "3 Night Ensenada Cruise")


@pytest.mark.parametrize(
    ("text", "nights_text", "message"),
    [
        ("Ensenada Cruise", "", "does not start with a length"),
        ("7 Northern Cities", "", "does not start with a length"),
        ("0 Night Cruise", "", "has 0 nights"),
        ("3 Night Ensenada Cruise", "4", "contradicts the 4"),
    ],
)
def test_itinerary_without_one_valid_length_is_refused(text, nights_text, message):
    with pytest.raises(InvalidValueError, match=message):
        parse_itinerary(text, nights_text)


@pytest.mark.parametrize(
    "text",
    [
        "September 2, 2026",
        "september 02 2026",
        "Sept. 2nd, 2026",
        "Wednesday, Sep 2, 2026",
        "2 September 2026",
        "02-Sep-26",
        "2026-09-02",
        "2026/9/2",
        "20260902",
        "2026-09-02 00:00:00",
        "2026-09-02T00:00:00Z",
        "09/02/26",
    ],
)
def test_date_spellings_give_the_same_date(text):
    assert parse_sail_date(text, None) == date(2026, 9, 2)


def test_day_first_order_applies_to_an_ambiguous_date():
    assert parse_sail_date("02/09/26", DateOrder.DAY_FIRST) == date(2026, 9, 2)


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("02/09/2026", "could be month first or day first"),
        ("February 30, 2026", "is not a date"),
        ("July 2026", "is not a date"),
        ("46267", "format the spreadsheet column as a date"),
        ("July 2, 1926", "outside the years"),
    ],
)
def test_unusable_date_names_the_cause(text, message):
    with pytest.raises(InvalidValueError, match=message):
        parse_sail_date(text, None)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Interior - GTY", ("interior", True)),
        ("Ocean View GTY", ("oceanview", True)),
        ("OCEANVIEW", ("oceanview", False)),
        ("Ocean View Balcony", ("balcony", False)),
        ("Junior Suite", ("junior_suite", False)),
        ("Grand Suite", ("suite", False)),
        ("Owner's Loft", ("suite", False)),
        ("Sky Loft", ("suite", False)),
        ("Aqua Theater", ("suite", False)),
    ],
)
def test_cabin_gives_type_and_guarantee(text, expected):
    assert parse_cabin(text) == expected


@pytest.mark.parametrize("text", ["", "GTY", "Juniour Suite", "Hammock"])
def test_unknown_cabin_is_refused(text):
    with pytest.raises(InvalidValueError, match=f"cabin '{text}' is unknown"):
        parse_cabin(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("$2,000 FreePlay", 2000), ("2.000", 2000), ("$50.00", 50), ("50", 50), ("-", None)],
)
def test_dollar_spellings(text, expected):
    assert parse_free_play(text) == expected


@pytest.mark.parametrize("text", ["-50", "$12.50", "about 50", "€50", "99999999999"])
def test_other_amounts_are_refused(text):
    with pytest.raises(InvalidValueError, match="not a whole dollar amount"):
        parse_free_play(text)


@pytest.mark.parametrize(
    ("parse_amount", "text"),
    [(parse_free_play, "$50 OBC"), (parse_onboard_credit, "$50 FreePlay")],
)
def test_amount_labelled_as_the_other_bonus_is_refused(parse_amount, text):
    with pytest.raises(InvalidValueError, match="not a whole dollar amount of"):
        parse_amount(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Cruise Fare For 1 Guest", 1), ("Cruise fare for 2 guests", 2), ("2 Guests", 2), ("", None)],
)
def test_offer_type_gives_guest_count(text, expected):
    assert parse_guest_count(text) == expected


def test_three_guests_are_refused():
    with pytest.raises(InvalidValueError, match="offer type 'Cruise Fare For 3 Guests'"):
        parse_guest_count("Cruise Fare For 3 Guests")


def test_every_fleet_name_gives_its_own_id():
    assert [parse_ship_id(ship.name.upper()) for ship in KNOWN_SHIPS.values()] == list(KNOWN_SHIPS)


def test_new_ship_gets_an_id_from_its_name():
    assert parse_ship_id("Hero Of The Seas") == "hero"


def test_misspelled_ship_is_not_taken_for_a_new_one():
    with pytest.raises(InvalidValueError, match="misspelling of 'Wonder of the Seas'"):
        parse_ship_id("Wondr of the Seas")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("MIAMI, FL", "Miami, Florida"),
        ("Orlando (Port Canaveral)", "Port Canaveral, Florida"),
        ("Colón", "Colon, Panama"),
        ("cartagena, spain", "Cartagena, Spain"),
        ("MOBILE, AL", "Mobile, AL"),
    ],
)
def test_port_spellings(text, expected):
    assert parse_port(text) == expected


@pytest.mark.parametrize(
    ("itinerary", "port", "expected"),
    [
        ("5 Night Bermuda Cruise", "Cape Liberty, New Jersey", "Bermuda"),
        ("4 Night Canada Getaway", "Cape Liberty, New Jersey", "Canada & New England"),
        ("7 Night Western Caribbean & Perfect Day", "Miami, Florida", "Caribbean"),
        ("14 Night Spain & Bermuda Transatlantic", "Barcelona, Spain", "Transatlantic"),
        ("7 Night Italy, France & Spain", "Barcelona, Spain", "Mediterranean"),
        ("7 Night Spain & French Riviera", "Barcelona, Spain", "Mediterranean"),
        ("5 Night Perfect Day Mexico", "Miami, Florida", "Caribbean"),
        ("4 Night Key West & Cozumel", "Miami, Florida", "Caribbean"),
        ("3 Night Weekend Cruise", "Sydney, Australia", "Australia & South Pacific"),
        ("22 Night Los Angeles To Tokyo", "Los Angeles, California", "Transpacific"),
        ("3 Night Weekend Cruise", "Dubai", "Other"),
    ],
)
def test_region_comes_from_the_itinerary_and_then_the_port(itinerary, port, expected):
    assert derive_region(itinerary, port) == expected
