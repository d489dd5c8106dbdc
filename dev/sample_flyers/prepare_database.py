"""Creates and migrates the database at DATABASE_URL, and fills an empty catalog with samples.

server/.venv/bin/python dev/sample_flyers/prepare_database.py [--empty] [--reset]
"""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime
from itertools import groupby

import click
import flask_migrate
from sqlalchemy import URL, Connection, NullPool, create_engine, text

from flyer_files import render_chart_files
from sample_charts import build_sample_charts
from tidemark import create_app
from tidemark.chart_merge import ImportOptions
from tidemark.cli import ISO_DATE
from tidemark.database import ENGINE_OPTIONS, db, require_database
from tidemark.flyers.reader import parse_flyer
from tidemark.importer import import_flyers
from tidemark.publications import get_current_publication


@click.command()
@click.option("--empty", is_flag=True, help="Import no samples.")
@click.option("--reset", is_flag=True, help="Drop the database first.")
@click.option("--today", type=ISO_DATE, help="The date that the samples are relative to.")
def prepare_database(empty: bool, reset: bool, today: datetime | None) -> None:
    """Make the database at DATABASE_URL ready for development."""
    with create_app().app_context(), require_database():
        if reset:
            drop_database(db.engine.url)
        create_missing_database(db.engine.url)
        flask_migrate.upgrade()
        if not empty and not get_current_publication().charts:
            click.echo("Importing sample flyers into the empty catalog...")
            import_samples(today.date() if today else date.today())


def create_missing_database(url: URL) -> None:
    with _connect_to_server(url) as (connection, quoted_name):
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": url.database}):
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def drop_database(url: URL) -> None:
    with _connect_to_server(url) as (connection, quoted_name):
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


def import_samples(today: date) -> None:
    """Import one month at a time, because each has its own date and finality."""
    months = groupby(build_sample_charts(today), lambda chart: (chart.is_final, chart.published_on))
    for (is_final, published_on), charts in months:
        # CSV, because drawing and reading PDFs would take ten times as long.
        flyers = [
            parse_flyer(file_name, content)
            for chart in charts
            for file_name, content in render_chart_files(chart, "csv").items()
        ]
        import_flyers(flyers, ImportOptions(today=published_on, is_draft=not is_final))


@contextmanager
def _connect_to_server(url: URL) -> Iterator[tuple[Connection, str]]:
    """Yield a connection to the maintenance database, and `url`'s quoted database name."""
    if not url.database:
        raise click.ClickException("DATABASE_URL names no database; append /tidemark to it.")
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        **ENGINE_OPTIONS,
    )
    with engine.connect() as connection:
        yield connection, engine.dialect.identifier_preparer.quote_identifier(url.database)


if __name__ == "__main__":
    prepare_database()
