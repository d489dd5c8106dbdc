import json

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from tests.conftest import TEST_CONFIG
from tests.support import build_daily_rows, build_row, import_rows, render_rows
from tidemark import create_app, generate
from tidemark.database import db
from tidemark.models import Model


@pytest.fixture
def flyer_path(tmp_path):
    path = tmp_path / "2607C05.csv"
    path.write_bytes(render_rows(build_row()))
    return path


def run_without_database(*args, database_url=None):
    app = create_app({**TEST_CONFIG, "DATABASE_URL": database_url})
    return app.test_cli_runner().invoke(args=list(map(str, args)), catch_exceptions=False)


def test_parse_prints_a_json_object_per_row_without_a_database(flyer_path):
    result = run_without_database("catalog", "parse", flyer_path)

    assert json.loads(result.stdout) == {
        "offerCode": "2607C05",
        "shipId": "wonder",
        "homePort": "Miami, Florida",
        "sailDate": "2026-11-14",
        "nights": 4,
        "region": "Bahamas",
        "itinerary": "4 Night Bahamas & Perfect Day Cruise",
        "sailingId": "2607C:wonder:2026-11-14",
        "tierId": "05",
        "cabinType": "interior",
        "guestCount": 1,
        "isGuarantee": True,
        "onboardCreditUsd": 25,
        "freePlayUsd": 100,
    }


@pytest.mark.parametrize(
    ("database_url", "message"),
    [
        (None, "Error: DATABASE_URL is not set"),
        ("postgresql:///tidemark?host=/nonexistent", "start PostgreSQL or correct DATABASE_URL"),
    ],
)
def test_unusable_database_gives_one_line(database_url, message):
    result = run_without_database("catalog", "list", database_url=database_url)

    (line,) = result.stderr.splitlines()
    assert result.exit_code == 1
    assert message in line


def test_import_reads_a_directory_and_reports_progress(run_command, get_catalog, flyer_path):
    (flyer_path.parent / "._2607C05.csv").write_bytes(b"\0\5")
    (flyer_path.parent / "notes.txt").write_text("July")

    result = run_command("import", flyer_path.parent)

    assert f"[1/1] Reading {flyer_path}" in result.stderr
    assert "Skipping" in result.stderr
    assert result.stdout.endswith(f"Published version {get_catalog()['version']}.\n")


def test_one_bad_file_fails_the_whole_import(run_command, get_catalog, flyer_path):
    (flyer_path.parent / "2607C06.csv").write_bytes(render_rows(build_row(cabin="Hammock")))

    result = run_command("import", flyer_path.parent)

    assert result.exit_code == 1
    assert "2607C06.csv, line 2: cabin 'Hammock'" in result.stderr
    assert get_catalog()["charts"] == []


def test_directory_without_flyers_is_refused(run_command, tmp_path):
    assert "contains no .pdf" in run_command("import", tmp_path).stderr


def test_draft_and_published_on_options_reach_the_chart(run_command, get_catalog, flyer_path):
    run_command("import", flyer_path, "--draft", "--published-on", "2026-06-22")

    (chart,) = get_catalog()["charts"]
    assert (chart["isFinal"], chart["publishedOn"]) == (False, "2026-06-22")


def test_dry_run_prints_the_summary_and_changes_nothing(run_command, get_catalog, flyer_path):
    result = run_command("import", flyer_path, "--dry-run")

    assert "1 sailings added" in result.stdout
    assert get_catalog()["charts"] == []


def test_force_allows_removing_most_of_a_tier(run_command, get_catalog, flyer_path):
    import_rows(*build_daily_rows(5))

    run_command("import", flyer_path, "--force")

    assert len(get_catalog()["chartRows"]) == 1


def test_list_shows_charts_and_changes(run_command):
    import_rows(*build_daily_rows(3))

    lines = [" ".join(line.split()) for line in run_command("list").stdout.splitlines()]

    assert lines[2] == "2607C final published 2026-06-23 1/13 tiers 3 rows served"
    assert lines[3].endswith("import 2607C")


def test_next_date_reaches_clients_without_resending_charts(run_command, get_catalog):
    import_rows(build_row())
    version = get_catalog()["version"]

    run_command("set-next-date", "2026-07-23")

    reply = get_catalog(version)
    assert (reply["nextChartDate"], reply["changedChartIds"]) == ("2026-07-23", [])
    assert reply["version"] != version


def test_repeated_rollbacks_go_back_one_change_each(run_command, get_catalog):
    states = []
    for cabin in ("Interior", "Oceanview", "Balcony"):
        states.append(get_catalog())
        import_rows(build_row(cabin=cabin))

    for expected in reversed(states):
        run_command("rollback")
        assert get_catalog() == expected


def test_rollback_of_an_empty_catalog_is_refused(run_command):
    result = run_command("rollback")

    assert result.exit_code == 1
    assert "nothing to roll back" in result.stderr


def test_committed_generated_files_are_current():
    assert run_without_database("generate", "--check").exit_code == 0


def test_generate_check_fails_until_the_files_are_written(monkeypatch, tmp_path):
    monkeypatch.setattr(generate, "REPOSITORY_DIRECTORY", tmp_path)

    assert "Stale: server/openapi.json" in run_without_database("generate", "--check").stderr
    run_without_database("generate")
    assert run_without_database("generate", "--check").exit_code == 0


def test_migrations_match_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Model.metadata) == []
