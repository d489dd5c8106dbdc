"""A client that applies `since` replies always holds what a full fetch returns."""

from contextlib import suppress
from datetime import date

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.conftest import empty_database
from tests.support import build_daily_rows, build_index, import_rows, run_import
from tidemark.errors import CatalogError
from tidemark.publications import roll_back, set_next_chart_date

CLIENT_COUNT = 3


class IncrementalClient:
    def __init__(self):
        self.header = {"version": None}
        self.contents_by_chart_id = {}

    def apply_reply(self, reply):
        for chart_id in reply["changedChartIds"]:
            self.contents_by_chart_id[chart_id] = (
                [sailing for sailing in reply["sailings"] if sailing["chartId"] == chart_id],
                [row for row in reply["chartRows"] if row["sailingId"].startswith(f"{chart_id}:")],
            )
        # Dropping unserved charts is the harder case: a rollback must send them again.
        self.contents_by_chart_id = {
            chart["id"]: self.contents_by_chart_id[chart["id"]] for chart in reply["charts"]
        }
        self.header = {key: reply[key] for key in ("version", "nextChartDate", "ships", "charts")}


def import_tiers(chart_ids, tier_id, row_count, cabin, ship, is_draft):
    rows = [
        row
        for chart_id in chart_ids
        for row in build_daily_rows(row_count, code=chart_id + tier_id, cabin=cabin, ship=ship)
    ]
    import_rows(*rows, is_draft=is_draft, is_forced=True)


def import_index(chart_id, points):
    run_import(build_index(chart_id, {"05": points, "04": 3_000}))


chart_ids = st.sampled_from(["2605C", "2606C", "2607A", "2607C", "2608C", "2609C"])
operations = st.one_of(
    st.tuples(
        st.just(import_tiers),
        st.lists(chart_ids, min_size=1, max_size=4, unique=True),
        st.sampled_from(["05", "04"]),
        st.integers(1, 3),
        st.sampled_from(["Interior", "Balcony"]),
        st.sampled_from(["Wonder of the Seas", "Hero of the Seas"]),
        st.booleans(),
    ),
    st.tuples(st.just(import_index), chart_ids, st.sampled_from([2_000, 2_500])),
    st.tuples(st.just(set_next_chart_date), st.dates(date(2026, 7, 22), date(2026, 7, 23))),
    st.tuples(st.just(roll_back)),
)
fetching_client_indexes = st.sets(st.integers(0, CLIENT_COUNT - 1))


@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.lists(st.tuples(operations, fetching_client_indexes), min_size=4, max_size=12))
def test_incremental_clients_match_a_full_fetch(get_catalog, steps):
    empty_database()
    clients = [IncrementalClient() for _ in range(CLIENT_COUNT)]

    for (operation, *arguments), client_indexes in steps:
        # A refused operation is part of a realistic history.
        with suppress(CatalogError):
            operation(*arguments)
        fresh_client = IncrementalClient()
        fresh_client.apply_reply(get_catalog())
        for client in (clients[index] for index in client_indexes):
            client.apply_reply(get_catalog(client.header["version"]))
            assert vars(client) == vars(fresh_client)
