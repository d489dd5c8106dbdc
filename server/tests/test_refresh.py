from datetime import date
from threading import Event

import pytest
from sqlalchemy import func, select

from flyer_files import render_flyer_pdf, render_index_pdf
from tests.support import HEADER, build_daily_rows, build_row, import_rows, render_rows
from tidemark.database import REFRESH_LOCK_KEY, db
from tidemark.errors import CatalogError, FlyerError, FlyerSourceError
from tidemark.flyer_sources import HttpSource
from tidemark.flyers import limits
from tidemark.publications import roll_back
from tidemark.refresh import list_expected_chart_ids, refresh_catalog


def render_tier(code, **cells):
    return render_flyer_pdf([HEADER, build_row(code=code, **cells)])


def refresh_from(source, series="A,C"):
    messages = []
    config = {"FLYER_SOURCE": source, "FLYER_SERIES": series}
    refresh_catalog(config, date(2026, 7, 23), messages.append)
    return messages


@pytest.fixture
def list_offers(get_catalog):
    return lambda: [
        (row["sailingId"][:5] + row["tierId"], row["cabinType"])
        for row in get_catalog()["chartRows"]
    ]


@pytest.mark.parametrize(
    ("today", "expected"),
    [(date(2026, 12, 31), ["2612C", "2701C"]), (date(2027, 1, 31), ["2701C", "2702C"])],
)
def test_this_month_and_next_month_are_expected(today, expected):
    assert list_expected_chart_ids(today, ["C"]) == expected


def test_published_files_are_imported_and_missing_ones_are_not_an_error(flyer_server, list_offers):
    flyer_server.replies = {code + ".pdf": render_tier(code) for code in ("2607A05", "2608C03")}

    refresh_from(flyer_server.url)

    assert list_offers() == [("2607A05", "interior"), ("2608C03", "interior")]


def test_index_page_decides_which_tiers_are_fetched(flyer_server, list_offers):
    flyer_server.replies["2608C.pdf"] = render_index_pdf("2608C", {"VIP1": 70_000})
    flyer_server.replies["2608CVIP1.pdf"] = render_tier("2608CVIP1")

    refresh_from(flyer_server.url)

    assert list_offers() == [("2608CVIP1", "interior")]


def test_directory_source_accepts_any_flyer_format(tmp_path, list_offers):
    (tmp_path / "2607c05.CSV").write_bytes(render_rows(build_row()))

    refresh_from(str(tmp_path))

    assert list_offers() == [("2607C05", "interior")]


def test_refresh_never_undoes_a_rollback(flyer_server, list_offers):
    flyer_server.replies["2607C.pdf"] = render_index_pdf("2607C", {"05": 2_000})
    flyer_server.replies["2607C05.pdf"] = render_tier("2607C05")
    refresh_from(flyer_server.url)
    roll_back()

    messages = refresh_from(flyer_server.url)

    assert "2607C: nothing imported." in messages
    assert list_offers() == []


def test_corrected_flyer_after_a_rollback_gets_the_index_thresholds(flyer_server, get_catalog):
    flyer_server.replies["2607C.pdf"] = render_index_pdf("2607C", {"05": 2_500})
    flyer_server.replies["2607C05.pdf"] = render_tier("2607C05")
    refresh_from(flyer_server.url)
    roll_back()
    flyer_server.replies["2607C05.pdf"] = render_tier("2607C05", cabin="Balcony")

    refresh_from(flyer_server.url)

    assert [tier["minPoints"] for tier in get_catalog()["charts"][0]["tiers"]] == [2_500]


def test_changed_file_is_imported_again(flyer_server, list_offers):
    flyer_server.replies["2607C05.pdf"] = render_tier("2607C05")
    refresh_from(flyer_server.url)
    flyer_server.replies["2607C05.pdf"] = render_tier("2607C05", cabin="Balcony")

    refresh_from(flyer_server.url)

    assert list_offers() == [("2607C05", "balcony")]


def test_file_imported_as_a_draft_is_imported_again_as_final(tmp_path, get_catalog):
    import_rows(build_row(), is_draft=True)
    (tmp_path / "2607C05.csv").write_bytes(render_rows(build_row()))

    refresh_from(str(tmp_path))

    assert get_catalog()["charts"][0]["isFinal"] is True


def test_unreadable_flyer_keeps_its_tier_and_does_not_block_the_others(flyer_server, list_offers):
    import_rows(build_row(code="2607A05"))
    flyer_server.replies = {
        "2607A04.pdf": render_tier("2607A04"),
        "2607A05.pdf": render_tier("2607A05", cabin="Hammock"),
        "2608C05.pdf": render_tier("2608C05"),
    }

    with pytest.raises(CatalogError, match=r"2607A05\.pdf, page 1, row 1: cabin 'Hammock'"):
        refresh_from(flyer_server.url)

    assert [code for code, _ in list_offers()] == ["2607A05", "2607A04", "2608C05"]


def test_flyer_that_loses_most_rows_does_not_block_the_other_tiers(flyer_server, list_offers):
    import_rows(*build_daily_rows(1, code="2607A05", cabin="Balcony"))
    flyer_server.replies = {code + ".pdf": render_tier(code) for code in ("2607A04", "2607A05")}

    with pytest.raises(CatalogError, match="remove 1 of the 1 rows of 2607A05"):
        refresh_from(flyer_server.url)

    assert list_offers() == [("2607A05", "balcony"), ("2607A04", "interior")]


@pytest.mark.parametrize(
    ("index_content", "message"),
    [
        (b"<html>", "2607A.pdf: file is not a PDF"),
        (render_index_pdf("2607A", {"04": 3_500}), "remove 1 of the 1 rows of 2607A05"),
    ],
    ids=["unreadable", "omits a listed tier"],
)
def test_refused_index_page_holds_back_its_chart(flyer_server, list_offers, index_content, message):
    import_rows(build_row(code="2607A05"))
    flyer_server.replies = {"2607A.pdf": index_content, "2607A04.pdf": render_tier("2607A04")}

    with pytest.raises(CatalogError, match=message):
        refresh_from(flyer_server.url)

    assert list_offers() == [("2607A05", "interior")]


def test_file_with_another_offer_code_is_refused(app, flyer_server):
    flyer_server.replies["2608C05.pdf"] = render_tier("2607C05")

    with pytest.raises(CatalogError, match="offer code 2607C05 is not 2608C05"):
        refresh_from(flyer_server.url)


def test_refresh_is_skipped_while_another_holds_the_lock(app, flyer_server):
    with db.engine.begin() as connection:
        connection.execute(select(func.pg_advisory_xact_lock(REFRESH_LOCK_KEY)))

        messages = refresh_from(flyer_server.url)

    assert messages == ["Skipped: another refresh is running."]
    assert flyer_server.requested_paths == []


def test_source_has_no_default(run_command):
    assert "FLYER_SOURCE is not set" in run_command("refresh").stderr


def test_missing_directory_is_an_error(app, tmp_path):
    with pytest.raises(FlyerSourceError, match="No such file or directory"):
        refresh_from(str(tmp_path / "missing"))


def test_malformed_series_is_an_error(tmp_path):
    with pytest.raises(CatalogError, match="FLYER_SERIES 'A;C'"):
        refresh_from(str(tmp_path), series="A;C")


def test_silent_server_times_out(flyer_server):
    is_finished = Event()
    flyer_server.replies["2607C.pdf"] = lambda handler: is_finished.wait()

    with pytest.raises(FlyerSourceError, match="timed out"):
        HttpSource(flyer_server.url, socket_timeout_seconds=0.05).fetch_file("2607C")
    is_finished.set()


def test_download_past_its_deadline_is_abandoned(flyer_server):
    flyer_server.replies["2607C.pdf"] = b"%PDF-"

    with pytest.raises(FlyerSourceError, match="download exceeded 0 seconds"):
        HttpSource(flyer_server.url, download_timeout_seconds=0).fetch_file("2607C")


def test_interrupted_download_is_an_error(flyer_server):
    flyer_server.replies["2607C.pdf"] = lambda handler: handler.send_headers(content_length=100)

    with pytest.raises(FlyerSourceError, match="download failed"):
        HttpSource(flyer_server.url).fetch_file("2607C")


def test_download_past_the_size_limit_is_refused(flyer_server, monkeypatch):
    monkeypatch.setattr(limits, "MAX_FILE_BYTES", 10)
    flyer_server.replies["2607C.pdf"] = bytes(11)

    with pytest.raises(FlyerError, match="exceeds the limit"):
        HttpSource(flyer_server.url).fetch_file("2607C")


def test_redirect_is_followed(flyer_server):
    def send_redirect(handler):
        handler.send_response(302)
        handler.send_header("Location", "/offers/moved.pdf")
        handler.end_headers()

    flyer_server.replies = {"2607C.pdf": send_redirect, "moved.pdf": b"content"}

    assert HttpSource(flyer_server.url).fetch_file("2607C") == ("2607C.pdf", b"content")
