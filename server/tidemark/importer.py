"""Imports parsed flyers in one transaction. The CLI and the refresh job both call this."""

from collections.abc import Callable, Sequence

from sqlalchemy.dialects.postgresql import insert

from tidemark.chart_merge import ImportOptions, merge_chart, select_thresholds
from tidemark.chart_store import load_chart, save_chart
from tidemark.chart_updates import collect_chart_updates
from tidemark.charts import select_served_chart_ids
from tidemark.database import db
from tidemark.flyers.reader import Flyer
from tidemark.import_summary import summarize_chart_change, summarize_new_names
from tidemark.models import ImportedFile
from tidemark.publications import get_charts_by_id, lock_catalog, publish


def import_flyers(
    flyers: Sequence[Flyer],
    options: ImportOptions,
    report_progress: Callable[[str], None] = lambda message: None,
) -> list[str]:
    """Publish `flyers` and return the summary's lines, or raise CatalogError and change nothing."""
    updates = collect_chart_updates(flyers)
    summary = []
    with lock_catalog() as current:
        stored_charts = get_charts_by_id(current)
        is_final_by_id = {chart_id: chart.is_final for chart_id, chart in stored_charts.items()}
        thresholds_by_id = {chart_id: chart.thresholds for chart_id, chart in stored_charts.items()}
        thresholds_by_id |= {
            update.chart_id: update.thresholds for update in updates if update.thresholds
        }

        for update in updates:
            report_progress(f"Updating chart {update.chart_id}")
            stored = stored_charts.get(update.chart_id)
            held = load_chart(stored) if stored else None
            thresholds = select_thresholds(update.chart_id, thresholds_by_id)
            merged = merge_chart(held, update, thresholds, options)
            summary += summarize_chart_change(held, merged)
            if update.chart_id not in thresholds_by_id:
                summary.append(f"{merged.id}: no index page, so its tier thresholds are assumed.")
            is_final_by_id[merged.id] = merged.is_final
            if not options.is_dry_run:
                stored_charts[merged.id] = save_chart(merged)

        chart_ids = [update.chart_id for update in updates]
        summary += summarize_new_names(updates)
        if unserved_ids := sorted(set(chart_ids) - select_served_chart_ids(is_final_by_id)):
            summary.append(f"Not served, because newer charts exist: {', '.join(unserved_ids)}")
        if options.is_dry_run:
            return [*summary, "Dry run: nothing was changed."]

        if not options.is_draft:
            _record_imported_files(flyers)
        description = f"import {' '.join(chart_ids)}"
        publication = publish(current, stored_charts.values(), current.next_chart_date, description)
        if publication is None:
            return [*summary, "The catalog already has this content."]
        return [*summary, f"Published version {publication.version}."]


def is_file_imported(digest: str) -> bool:
    return db.session.get(ImportedFile, digest) is not None


def _record_imported_files(flyers: Sequence[Flyer]) -> None:
    values = [{"digest": flyer.digest, "file_name": flyer.file_name} for flyer in flyers]
    db.session.execute(insert(ImportedFile).on_conflict_do_nothing(), values)
