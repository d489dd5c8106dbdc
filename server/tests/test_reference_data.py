"""Tests on the cruise line's real files, which are not part of the repository."""

import csv
import os
from collections import Counter
from pathlib import Path

import pytest

from tidemark.cabins import CabinType
from tidemark.flyers.reader import read_flyer
from tidemark.tiers import DEFAULT_THRESHOLDS

pytestmark = pytest.mark.skipif(
    not os.environ.get("REFERENCE_DATA_DIRECTORY"), reason="REFERENCE_DATA_DIRECTORY is not set"
)
DIRECTORY = Path(os.environ.get("REFERENCE_DATA_DIRECTORY", ""))


def count_rows(path):
    rows = read_flyer(path).rows
    cabin_counts = Counter(row.offer.cabin_type for row in rows)
    return {
        "row_count": len(rows),
        "night_sum": sum(row.sailing.nights for row in rows),
        "two_guest_count": sum(row.offer.guest_count == 2 for row in rows),
        **{f"{cabin_type}_count": cabin_counts[cabin_type] for cabin_type in CabinType},
    }


def test_every_file_parses_to_its_expected_counts():
    lines = (DIRECTORY / "expected-counts.csv").read_text().splitlines()
    expected = {
        row.pop("file"): {name: int(count) for name, count in row.items()}
        for row in csv.DictReader(lines)
    }

    assert expected
    assert {file: count_rows(DIRECTORY / file) for file in expected} == expected


@pytest.mark.parametrize("chart_id", ["2607A", "2607C"])
def test_july_index_pages_give_the_default_thresholds(chart_id):
    rows = read_flyer(DIRECTORY / "flyers" / f"{chart_id}.pdf").rows

    assert {row.offer_code.tier_id: row.min_points for row in rows} == DEFAULT_THRESHOLDS


def test_real_flyers_import_with_one_command(run_command, get_catalog):
    result = run_command("import", DIRECTORY / "flyers")

    catalog = get_catalog()
    offers = {
        row["tierId"]: (row["cabinType"], row["guestCount"])
        for row in catalog["chartRows"]
        if row["sailingId"] == "2607C:ovation:2027-01-11"
    }
    assert "New " not in result.stdout
    assert len(catalog["chartRows"]) == 5770
    assert "Other" not in {sailing["region"] for sailing in catalog["sailings"]}
    assert (offers["05"], offers["03"]) == (("interior", 2), ("balcony", 2))
