import gzip

import pytest
from sqlalchemy import event

from tests.conftest import empty_database
from tests.support import build_index, build_row, import_rows, run_import
from tidemark.database import db
from tidemark.schemas import CatalogSchema

GZIP = {"Accept-Encoding": "gzip, deflate, br"}


def list_chart_ids(catalog):
    return [chart["id"] for chart in catalog["charts"]]


def disconnect_database(app):
    """Close the app's connections and make new ones fail. Returns a function that undoes it."""

    def redirect_connection(dialect, record, args, parameters):
        return dialect.connect(host="/nonexistent")

    with app.app_context():
        engine = db.engine
    engine.dispose()
    event.listen(engine, "do_connect", redirect_connection)
    return lambda: event.remove(engine, "do_connect", redirect_connection)


def test_empty_catalog_has_ships_and_no_charts(get_catalog):
    catalog = get_catalog()

    assert len(catalog["ships"]) == 30
    assert catalog["charts"] == catalog["sailings"] == catalog["chartRows"] == []


def test_reply_has_the_documented_shape(get_catalog):
    run_import(build_index("2607C", {"05": 2_000, "04": 3_000}))
    import_rows(build_row())

    catalog = get_catalog()

    assert CatalogSchema().validate(catalog) == {}
    assert catalog["charts"][0]["tiers"] == [
        {
            "id": "05",
            "name": "2,000 tier",
            "minPoints": 2000,
            "order": 1,
            "freePlayUsd": 100,
            "hasFlyer": True,
        },
        {
            "id": "04",
            "name": "3,000 tier",
            "minPoints": 3000,
            "order": 2,
            "freePlayUsd": None,
            "hasFlyer": False,
        },
    ]
    assert catalog["sailings"] == [
        {
            "id": "2607C:wonder:2026-11-14",
            "chartId": "2607C",
            "shipId": "wonder",
            "shipClass": "Oasis",
            "region": "Bahamas",
            "homePort": "Miami, Florida",
            "sailDate": "2026-11-14",
            "nights": 4,
            "itinerary": "4 Night Bahamas & Perfect Day Cruise",
            "chartMonth": "2026-07",
            "chartFinal": True,
        }
    ]
    assert catalog["chartRows"] == [
        {
            "sailingId": "2607C:wonder:2026-11-14",
            "tierId": "05",
            "cabinType": "interior",
            "guestCount": 1,
            "isGuarantee": True,
            "onboardCreditUsd": 25,
        }
    ]


def test_current_since_gives_headers_without_rows(get_catalog):
    import_rows(build_row())
    full = get_catalog()

    reply = get_catalog(full["version"])

    assert reply == {**full, "changedChartIds": [], "sailings": [], "chartRows": []}


def test_older_since_gives_only_the_changed_charts(get_catalog):
    import_rows(build_row(code="2607A05"), build_row(code="2607C05"))
    version = get_catalog()["version"]
    import_rows(build_row(code="2607C04"))

    reply = get_catalog(version)

    assert list_chart_ids(reply) == ["2607A", "2607C"]
    assert reply["changedChartIds"] == ["2607C"]
    assert [sailing["chartId"] for sailing in reply["sailings"]] == ["2607C"]


@pytest.mark.parametrize("since", ["", "unknown", "\0", "1' OR '1"])
def test_unknown_since_gives_everything(get_catalog, since):
    import_rows(build_row())

    assert get_catalog(since) == get_catalog()


def test_newest_three_final_months_and_newer_drafts_are_served(get_catalog):
    import_rows(*(build_row(code=f"{month}C05") for month in (2610, 2611, 2612, 2701)))
    import_rows(build_row(code="2609C05"), build_row(code="2702C05"), is_draft=True)

    assert list_chart_ids(get_catalog()) == ["2611C", "2612C", "2701C", "2702C"]


def test_version_is_not_reused_after_a_database_restore(get_catalog):
    import_rows(build_row(cabin="Interior"))
    version = get_catalog()["version"]
    empty_database()
    import_rows(build_row(cabin="Balcony"))

    assert [row["cabinType"] for row in get_catalog(version)["chartRows"]] == ["balcony"]


def test_two_workers_send_identical_bytes(client, create_test_app):
    import_rows(build_row(code="2607C05"))
    client.get("/catalog")
    import_rows(build_row(code="2607A05"))

    other_reply = create_test_app().test_client().get("/catalog", headers=GZIP)

    assert client.get("/catalog", headers=GZIP).data == other_reply.data


def test_gzip_body_equals_the_plain_body(client):
    import_rows(build_row())

    response = client.get("/catalog", headers=GZIP)

    assert response.content_encoding == "gzip"
    assert gzip.decompress(response.data) == client.get("/catalog").data


def test_client_that_refuses_gzip_gets_plain_json(client):
    response = client.get("/catalog", headers={"Accept-Encoding": "gzip;q=0"})

    assert response.content_encoding is None
    assert response.content_length == len(response.data)


def test_catalog_is_cacheable_by_a_cdn_and_readable_from_any_origin(client):
    headers = client.get("/catalog").headers

    assert headers["Cache-Control"] == "public, max-age=0, s-maxage=60, stale-if-error=86400"
    assert headers["Vary"] == "Accept-Encoding"
    assert headers["Access-Control-Allow-Origin"] == "*"


def test_requests_between_checks_run_no_query(app, create_test_app, record_queries):
    worker = create_test_app(CATALOG_CHECK_INTERVAL_SECONDS=3600)
    worker.test_client().get("/catalog")
    statements = record_queries(worker)

    worker.test_client().get("/catalog?since=unknown")

    assert statements == []


def test_check_of_an_unchanged_catalog_is_one_query(client, record_queries):
    import_rows(build_row())
    client.get("/catalog")
    statements = record_queries(client.application)

    client.get("/catalog")

    assert len(statements) == 1


def test_warm_worker_keeps_serving_without_the_database(client, get_catalog):
    import_rows(build_row())
    before = get_catalog()

    disconnect_database(client.application)

    assert get_catalog() == before
    assert get_catalog(before["version"])["changedChartIds"] == []


def test_worker_catches_up_when_the_database_returns(client, get_catalog):
    get_catalog()
    reconnect = disconnect_database(client.application)
    import_rows(build_row())
    assert list_chart_ids(get_catalog()) == []

    reconnect()

    assert list_chart_ids(get_catalog()) == ["2607C"]


def test_health_is_ok_with_the_database(client):
    assert client.get("/health").json == {"status": "ok"}


@pytest.mark.parametrize("path", ["/catalog", "/health"])
def test_cold_worker_without_the_database_gives_an_uncached_503(client, path):
    disconnect_database(client.application)

    response = client.get(path)

    assert (response.status_code, response.json["code"]) == (503, 503)
    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [
        ("GET", "/missing", {"code": 404, "status": "Not Found"}),
        ("POST", "/catalog", {"code": 405, "status": "Method Not Allowed"}),
        ("GET", "/crash", {"code": 500, "status": "Internal Server Error"}),
    ],
)
def test_errors_are_json(client, method, path, expected):
    client.application.add_url_rule("/crash", "crash", lambda: 1 / 0)

    assert client.open(path, method=method).json == expected
