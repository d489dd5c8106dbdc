"""`flask catalog ...`: the operator's commands."""

import json
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import date, datetime
from pathlib import Path

import click
from flask import current_app
from flask.cli import AppGroup

from tidemark import publications
from tidemark.chart_merge import ImportOptions
from tidemark.chart_updates import collect_chart_updates
from tidemark.charts import format_sailing_id
from tidemark.database import require_database
from tidemark.errors import CatalogError
from tidemark.flyers.reader import FLYER_SUFFIXES, read_flyer
from tidemark.flyers.rows import FlyerRow, IndexRow
from tidemark.importer import import_flyers
from tidemark.refresh import refresh_catalog
from tidemark.schemas import ParsedRowSchema

ISO_DATE = click.DateTime(["%Y-%m-%d"])
LISTED_PUBLICATION_COUNT = 10
_PARSED_ROW_SCHEMA = ParsedRowSchema()

catalog_commands = AppGroup("catalog", help="Import flyers and manage the published catalog.")


@contextmanager
def report_refusals() -> Iterator[None]:
    try:
        yield
    except CatalogError as error:
        raise click.ClickException(str(error)) from error


@catalog_commands.command("parse")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@report_refusals()
def print_rows(file: Path) -> None:
    """Print one JSON object per row of FILE. Needs no database."""
    flyer = read_flyer(file)
    # Refuses the conflicting duplicates that an import would refuse.
    collect_chart_updates([flyer])
    click.echo("\n".join(map(_format_row, flyer.rows)))


@catalog_commands.command("import")
@click.argument("paths", nargs=-1, required=True, type=click.Path(exists=True, path_type=Path))
@click.option("--draft", is_flag=True, help="Publish as a preview that is not final.")
@click.option("--published-on", type=ISO_DATE, help="When the chart came out. Default: today.")
@click.option("--dry-run", is_flag=True, help="Print the summary and change nothing.")
@click.option(
    "--force",
    is_flag=True,
    help="Allow losing most of a tier's rows, or changing a port or length that other tiers list.",
)
@report_refusals()
@require_database()
def import_paths(
    paths: Sequence[Path], draft: bool, published_on: datetime | None, dry_run: bool, force: bool
) -> None:
    """Import PDF, XLSX or CSV files, or directories of them, in one transaction."""
    files = [file for path in paths for file in _list_flyer_files(path)]
    flyers = []
    for number, file in enumerate(files, start=1):
        _print_progress(f"[{number}/{len(files)}] Reading {file}")
        flyers.append(read_flyer(file))
    options = ImportOptions(
        today=date.today(),
        is_draft=draft,
        published_on=published_on.date() if published_on else None,
        is_forced=force,
        is_dry_run=dry_run,
    )
    click.echo("\n".join(import_flyers(flyers, options, _print_progress)))


@catalog_commands.command("list")
@require_database()
def list_charts() -> None:
    """Show the version, the charts and the recent changes."""
    current = publications.get_current_publication()
    click.echo(f"Version: {current.version}")
    click.echo(f"Next chart date: {current.next_chart_date or 'not set'}")
    if not current.charts:
        click.echo("No charts. Add some with `flask catalog import PATH`.")
    for published in sorted(current.charts, key=lambda published: published.chart.chart_id):
        chart = published.chart
        row_counts = [tier.row_count for tier in chart.tiers if tier.row_count]
        click.echo(
            f"{chart.chart_id:<8}{'final' if chart.is_final else 'draft'}  "
            f"published {chart.published_on}  {len(row_counts):>2}/{len(chart.tiers)} tiers  "
            f"{sum(row_counts):>7,} rows  {'served' if published.is_served else 'not served'}"
        )
    for change in publications.get_recent_publications(LISTED_PUBLICATION_COUNT):
        timestamp = f"{change.created_at:%Y-%m-%d %H:%M %Z}"
        click.echo(f"Publication {change.id:<4}{timestamp}  {change.description}")


@catalog_commands.command("set-next-date")
@click.argument("next_date", metavar="DATE", type=ISO_DATE)
@require_database()
def set_next_date(next_date: datetime) -> None:
    """Announce when the next chart comes out; DATE is YYYY-MM-DD."""
    publications.set_next_chart_date(next_date.date())
    click.echo(f"Next chart date: {next_date.date()}")


@catalog_commands.command("rollback")
@report_refusals()
@require_database()
def roll_back() -> None:
    """Undo the latest import or date change. Repeat to go further back."""
    click.echo(f"Rolled back to {publications.roll_back()}.")


@catalog_commands.command("refresh")
@report_refusals()
@require_database()
def run_refresh() -> None:
    """Run the refresh job once, without Celery."""
    refresh_catalog(current_app.config, date.today(), click.echo)


def _print_progress(message: str) -> None:
    click.echo(message, err=True)


def _list_flyer_files(path: Path) -> list[Path]:
    if not path.is_dir():
        return [path]
    files = []
    for file in sorted(filter(Path.is_file, path.rglob("*"))):
        # Hidden files and Excel's lock files have a flyer's suffix too.
        if any(part.startswith((".", "~$")) for part in file.relative_to(path).parts):
            continue
        if file.suffix.lower() in FLYER_SUFFIXES:
            files.append(file)
        else:
            _print_progress(f"Skipping {file}: its suffix is not {', '.join(FLYER_SUFFIXES)}")
    if not files:
        raise CatalogError(f"{path} contains no {', '.join(FLYER_SUFFIXES)} file.")
    return files


def _format_row(row: FlyerRow | IndexRow) -> str:
    values: dict[str, object] = {"offer_code": row.offer_code, "tier_id": row.offer_code.tier_id}
    if isinstance(row, IndexRow):
        values["min_points"] = row.min_points
    else:
        values["sailing_id"] = format_sailing_id(row.offer_code.chart_id, row.departure)
        values["free_play_usd"] = row.free_play_usd
        values |= row.departure._asdict() | row.sailing._asdict() | row.offer._asdict()
    return json.dumps(_PARSED_ROW_SCHEMA.dump(values))
