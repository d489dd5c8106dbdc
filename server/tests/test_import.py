from concurrent.futures import ThreadPoolExecutor
from datetime import date

import pytest

from tests.support import (
    build_daily_rows,
    build_flyer,
    build_index,
    build_row,
    import_rows,
    run_import,
)
from tidemark.errors import CatalogError


def list_offers(catalog):
    return [(row["tierId"], row["cabinType"]) for row in catalog["chartRows"]]


def list_thresholds(chart):
    return [(tier["id"], tier["minPoints"]) for tier in chart["tiers"]]


def test_import_replaces_only_the_tiers_it_is_given(get_catalog):
    import_rows(build_row(code="2607C05"), build_row(code="2607C03", cabin="Balcony"))

    import_rows(build_row(code="2607C05", cabin="Oceanview"))

    assert list_offers(get_catalog()) == [("05", "oceanview"), ("03", "balcony")]


def test_sailing_that_no_tier_lists_any_more_is_removed(get_catalog):
    import_rows(*build_daily_rows(2))

    import_rows(*build_daily_rows(1))

    assert [sailing["sailDate"] for sailing in get_catalog()["sailings"]] == ["2026-11-01"]


def test_summary_counts_added_removed_and_changed_sailings(app):
    first, second, _, *new_rows = build_daily_rows(5)
    import_rows(*build_daily_rows(3))
    second[5] = "Balcony"

    summary = import_rows(first, second, *new_rows)

    assert summary[0] == (
        "2607C (final): 2 sailings added, 1 removed, 1 changed; 1 of 13 tiers have a flyer."
    )


def test_same_content_on_a_later_day_publishes_nothing(get_catalog):
    import_rows(*build_daily_rows(3))
    before = get_catalog()

    summary = import_rows(*reversed(build_daily_rows(3)), today=date(2026, 7, 9))

    assert summary[-1] == "The catalog already has this content."
    assert get_catalog() == before


def test_index_page_sets_thresholds(get_catalog):
    run_import(build_flyer(build_row()), build_index("2607C", {"VIP1": 70_000, "05": 2_500}))

    assert list_thresholds(get_catalog()["charts"][0]) == [("05", 2_500), ("VIP1", 70_000)]


def test_chart_without_index_takes_the_newest_thresholds_of_its_series(get_catalog):
    run_import(build_index("2605C", {"05": 2_100}), build_index("2606C", {"05": 2_200}))
    run_import(build_index("2607A", {"05": 2_300}))

    import_rows(build_row(code="2607C05"))

    assert list_thresholds(get_catalog()["charts"][-1]) == [("05", 2_200)]


def test_summary_says_when_thresholds_are_assumed(app):
    summary = import_rows(build_row())

    assert "2607C: no index page, so its tier thresholds are assumed." in summary


def test_tier_without_a_threshold_is_refused(app):
    with pytest.raises(CatalogError, match="2607CVIP1 has no points threshold"):
        import_rows(build_row(code="2607CVIP1"))


def test_two_tiers_at_one_threshold_are_refused(app):
    with pytest.raises(CatalogError, match="2607C04 at 2,000 points conflicts with 2607C05"):
        run_import(build_index("2607C", {"05": 2_000, "04": 2_000}))


def test_draft_never_replaces_a_final_chart(app):
    import_rows(build_row())

    with pytest.raises(CatalogError, match="a draft never replaces a final chart"):
        import_rows(build_row(cabin="Balcony"), is_draft=True, is_forced=True)


def test_final_flyer_drops_the_drafts_other_lists(get_catalog):
    import_rows(build_row(code="2607C05"), build_row(code="2607C03"), is_draft=True)

    summary = import_rows(build_row(code="2607C05", cabin="Balcony"))

    catalog = get_catalog()
    assert catalog["charts"][0]["isFinal"] is True
    assert list_offers(catalog) == [("05", "balcony")]
    assert "2607C: dropped the earlier lists of tiers 03." in summary


def test_index_page_alone_leaves_a_draft_a_draft(get_catalog):
    import_rows(build_row(), is_draft=True)

    run_import(build_index("2607C", {"05": 2_500}))

    assert [sailing["chartFinal"] for sailing in get_catalog()["sailings"]] == [False]


def test_removing_exactly_half_of_a_tier_is_allowed(get_catalog):
    import_rows(*build_daily_rows(4))

    import_rows(*build_daily_rows(2))

    assert len(get_catalog()["chartRows"]) == 2


def test_removing_more_than_half_of_a_tier_is_refused(app):
    import_rows(*build_daily_rows(5))

    with pytest.raises(CatalogError, match="remove 3 of the 5 rows of 2607C05"):
        import_rows(*build_daily_rows(2))


def test_index_page_that_omits_a_listed_tier_is_refused(app):
    import_rows(build_row(code="2607C05"))

    with pytest.raises(CatalogError, match="remove 1 of the 1 rows of 2607C05"):
        run_import(build_index("2607C", {"04": 3_000}))


def test_refusal_of_one_chart_leaves_the_others_unimported(get_catalog):
    before = get_catalog()

    with pytest.raises(CatalogError):
        import_rows(build_row(code="2607A05"), build_row(code="2607CVIP1"))

    assert get_catalog() == before


def test_identical_duplicates_count_once(get_catalog):
    import_rows(build_row(), build_row())

    assert list_offers(get_catalog()) == [("05", "interior")]


@pytest.mark.parametrize(
    ("cells", "message"),
    [
        ({"cabin": "Balcony"}, "cabin_type is 'balcony' here and 'interior' there"),
        ({"code": "2607C04", "port": "Tampa"}, "home_port is 'Tampa, Florida' here"),
        ({"code": "2607C04", "itinerary": "5 Night Bahamas"}, "nights is '5' here"),
        ({"sail_date": "2026-12-01", "free_play": "$150"}, "the tier's FreePlay is '150' here"),
    ],
)
def test_conflicting_rows_name_both_lines(app, cells, message):
    with pytest.raises(CatalogError, match=f"line 3: .* with flyer.csv, line 2: {message}"):
        import_rows(build_row(), build_row(**cells))


def test_longest_wording_of_an_itinerary_is_kept(get_catalog):
    import_rows(build_row(), build_row(code="2607C04", itinerary="4 Night Bahamas & Perf"))

    assert get_catalog()["sailings"][0]["itinerary"] == "4 Night Bahamas & Perfect Day Cruise"


def test_later_tier_does_not_cut_off_an_itinerary(get_catalog):
    import_rows(build_row(itinerary="7 Night Perfect Day & West Caribbean"))

    import_rows(build_row(code="2607C04", itinerary="7 Night Perfect Day & We"))

    assert get_catalog()["sailings"][0]["region"] == "Caribbean"


def test_later_tier_that_contradicts_a_kept_tier_is_refused(app):
    import_rows(build_row(code="2607C05"))

    with pytest.raises(CatalogError, match="but 4 nights from Miami, Florida in 2607C05"):
        import_rows(build_row(code="2607C04", itinerary="5 Night Bahamas"))


def test_forced_import_changes_a_sailing_in_the_kept_tiers(get_catalog):
    import_rows(build_row(code="2607C05"))

    import_rows(build_row(code="2607C04", port="Tampa"), is_forced=True)

    assert get_catalog()["sailings"][0]["homePort"] == "Tampa, Florida"


def test_replaced_tier_may_correct_its_own_sailing(get_catalog):
    import_rows(build_row())

    import_rows(build_row(itinerary="5 Night Bahamas"))

    assert get_catalog()["sailings"][0]["nights"] == 5


def test_new_ship_is_reported_and_served(get_catalog):
    summary = import_rows(build_row(ship="HERO OF THE SEAS"))

    assert "New ship: Hero of the Seas" in summary
    assert get_catalog()["ships"][-1] == {
        "id": "hero",
        "name": "Hero of the Seas",
        "class": "Other",
        "casinoDeck": None,
        "casinoLocation": "",
    }


def test_new_port_is_reported_and_served(get_catalog):
    summary = import_rows(build_row(port="mobile, alabama"))

    assert "New port: Mobile, Alabama" in summary
    assert get_catalog()["sailings"][0]["homePort"] == "Mobile, Alabama"


def test_concurrent_imports_keep_every_tier(app, get_catalog):
    def import_tier(tier_id):
        with app.app_context():
            import_rows(build_row(code=f"2607C{tier_id}"))

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(import_tier, ["07", "06", "05", "04"]))

    assert [row["tierId"] for row in get_catalog()["chartRows"]] == ["07", "06", "05", "04"]
