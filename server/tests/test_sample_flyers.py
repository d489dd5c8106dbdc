import os
import subprocess
import sys
from collections import defaultdict
from datetime import date
from itertools import pairwise

import pytest

import prepare_database
from flyer_files import render_csv, render_flyer_pdf
from sample_charts import build_tables
from tests.conftest import TEST_DATABASE_URL
from tests.support import parse_content
from tidemark.cabins import CabinType
from tidemark.database import parse_database_url

JULY = date(2026, 7, 1)


@pytest.fixture(scope="module")
def tables():
    return build_tables("2607C", JULY)


def test_samples_are_deterministic(tables):
    assert render_flyer_pdf(build_tables("2607C", JULY)["10"]) == render_flyer_pdf(tables["10"])


def test_sample_pdf_and_csv_give_the_same_rows(tables):
    assert parse_content(render_flyer_pdf(tables["09"])) == parse_content(render_csv(tables["09"]))


def test_samples_have_downgrades_and_second_guest_steps(tables):
    steps_by_departure = defaultdict(list)
    for table in tables.values():
        for row in parse_content(render_csv(table)):
            rank = list(CabinType).index(row.offer.cabin_type)
            steps_by_departure[row.departure].append((rank, row.offer.guest_count))
    steps = [step for offers in steps_by_departure.values() for step in pairwise(offers)]

    assert any(higher[0] < lower[0] for lower, higher in steps)
    assert ((0, 1), (0, 2)) in steps


def test_samples_import_as_four_final_charts_and_two_drafts(get_catalog):
    prepare_database.import_samples(date(2026, 7, 10))

    assert [
        (chart["id"], chart["isFinal"], chart["publishedOn"]) for chart in get_catalog()["charts"]
    ] == [
        ("2606A", True, "2026-05-23"),
        ("2606C", True, "2026-05-23"),
        ("2607A", True, "2026-06-23"),
        ("2607C", True, "2026-06-23"),
        ("2608A", False, "2026-07-10"),
        ("2608C", False, "2026-07-10"),
    ]


def test_prepare_database_creates_and_migrates_a_missing_database(create_test_app):
    url = parse_database_url(TEST_DATABASE_URL)
    url = url.set(database=f"{url.database}_prepared")
    address = url.render_as_string(hide_password=False)
    command = [sys.executable, prepare_database.__file__, "--reset", "--empty"]

    subprocess.run(command, env={**os.environ, "DATABASE_URL": address}, check=True)

    health = create_test_app(DATABASE_URL=address).test_client().get("/health").json
    prepare_database.drop_database(url)
    assert health == {"status": "ok"}
