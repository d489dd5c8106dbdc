"""Turns a table's records into typed rows."""

from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

from tidemark.cabins import parse_cabin
from tidemark.charts import Departure, Offer, Sailing
from tidemark.errors import FlyerError, InvalidValueError
from tidemark.flyers.amounts import (
    parse_free_play,
    parse_guest_count,
    parse_onboard_credit,
    parse_points,
)
from tidemark.flyers.columns import Column
from tidemark.flyers.dates import has_swapped_date_cells, infer_date_order, parse_sail_date
from tidemark.flyers.itineraries import parse_itinerary
from tidemark.flyers.tables import Record
from tidemark.offer_codes import OfferCode, parse_offer_code
from tidemark.ports import parse_port
from tidemark.regions import derive_region
from tidemark.ships import get_ship, parse_ship_id


class FlyerRow(NamedTuple):
    location: str
    offer_code: OfferCode
    departure: Departure
    sailing: Sailing
    offer: Offer
    free_play_usd: int | None


class IndexRow(NamedTuple):
    location: str
    offer_code: OfferCode
    min_points: int


def parse_records(records: Sequence[Record]) -> list[FlyerRow | IndexRow]:
    """Parse all the records of one file. Raises FlyerError at the first unreadable one."""
    date_texts = dict.fromkeys(
        values[Column.SAIL_DATE] for _, values in records if Column.SAIL_DATE in values
    )
    if has_swapped_date_cells(date_texts):
        raise FlyerError(
            records[0].location,
            "only the sail dates with a day up to 12 are date cells, so the spreadsheet probably "
            "swapped their day and month; import the original file",
        )
    date_order = infer_date_order(date_texts)
    # A file repeats a few hundred distinct values over thousands of rows.
    get_offer_code, get_ship_id = cache(parse_offer_code), cache(parse_ship_id)
    get_sail_date, get_free_play = cache(parse_sail_date), cache(parse_free_play)
    get_sailing, get_offer = cache(_parse_sailing), cache(_parse_offer)

    def parse_record(record: Record) -> FlyerRow | IndexRow:
        location, values = record
        offer_code = get_offer_code(values[Column.OFFER_CODE])
        if Column.SHIP not in values:
            return IndexRow(location, offer_code, parse_points(values[Column.POINTS]))
        ship_id = get_ship_id(values[Column.SHIP])
        return FlyerRow(
            location,
            offer_code,
            Departure(get_sail_date(values[Column.SAIL_DATE], date_order), ship_id),
            get_sailing(
                ship_id,
                values[Column.PORT],
                values[Column.ITINERARY],
                values.get(Column.NIGHTS, ""),
            ),
            get_offer(
                values[Column.CABIN],
                values.get(Column.OFFER_TYPE, ""),
                values.get(Column.ONBOARD_CREDIT, ""),
            ),
            get_free_play(values.get(Column.FREE_PLAY, "")),
        )

    rows = []
    for record in records:
        try:
            rows.append(parse_record(record))
        except InvalidValueError as error:
            raise FlyerError(record.location, error) from error
    return rows


def _parse_sailing(ship_id: str, port_text: str, itinerary_text: str, nights_text: str) -> Sailing:
    home_port = parse_port(port_text)
    nights, itinerary = parse_itinerary(itinerary_text, nights_text)
    region = derive_region(itinerary, home_port)
    return Sailing(get_ship(ship_id).ship_class, home_port, region, nights, itinerary)


def _parse_offer(cabin_text: str, offer_type_text: str, credit_text: str) -> Offer:
    cabin_type, is_guarantee = parse_cabin(cabin_text)
    guest_count = parse_guest_count(offer_type_text)
    return Offer(cabin_type, guest_count, is_guarantee, parse_onboard_credit(credit_text))
