"""Offer codes: in 2607C05, 2607C is the chart (July 2026, series C) and 05 is the tier."""

import re
from typing import NamedTuple

from tidemark.errors import InvalidValueError

SERIES_PATTERN = "CHN|[A-Z]"
_OFFER_CODE = re.compile(
    r"(?P<year_month>[0-9O]{2}(?:[0O][1-9]|1[0-2O]))"
    rf"(?P<series>{SERIES_PATTERN})"
    r"(?:(?P<vip_tier>VIP[0-9])|(?P<digits>[0-9O][0-9O])(?P<suffix>[A-Z]?))"
)


class OfferCode(NamedTuple):
    chart_id: str
    tier_id: str

    def __str__(self) -> str:
        return self.chart_id + self.tier_id


def parse_offer_code(text: str) -> OfferCode:
    """Parse `text` in any letter case, with spaces, or with a letter O for a zero."""
    match = _OFFER_CODE.fullmatch("".join(text.split()).upper())
    if not match:
        raise InvalidValueError(
            "offer code", text, "is not a year, month, series and tier such as 2607C05"
        )
    return OfferCode(
        chart_id=match["year_month"].replace("O", "0") + match["series"],
        tier_id=match["vip_tier"] or match["digits"].replace("O", "0") + match["suffix"],
    )


def get_chart_month(chart_id: str) -> str:
    """Return the chart's month as YYYY-MM."""
    return f"20{chart_id[:2]}-{chart_id[2:4]}"


def get_chart_series(chart_id: str) -> str:
    return chart_id[4:]
