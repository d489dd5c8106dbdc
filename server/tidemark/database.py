"""The database connection and its migrations."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
import psycopg.errors
from flask import Flask, current_app
from flask_migrate import Migrate
from flask_smorest import abort
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError, OperationalError, ProgrammingError

from tidemark.models import Model

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"
MISSING_URL_MESSAGE = "DATABASE_URL is not set; expected postgresql://USER@HOST:5432/DATABASE."
# Keys of PostgreSQL advisory locks, which every machine shares.
PUBLICATION_LOCK_KEY = 1
REFRESH_LOCK_KEY = 2

ENGINE_OPTIONS = {
    "pool_pre_ping": True,
    "hide_parameters": True,
    # Without these, a request waits minutes for a database host that has gone silent.
    "connect_args": {"connect_timeout": 3, "tcp_user_timeout": 5000},
}

db = SQLAlchemy(metadata=Model.metadata)


def parse_database_url(text: str) -> URL:
    try:
        url = make_url(text)
    except (ArgumentError, ValueError):
        url = None
    if url is None or url.get_backend_name() not in ("postgresql", "postgres"):
        raise click.ClickException("DATABASE_URL is not a postgresql:// address.")
    return url.set(drivername="postgresql+psycopg")


def init_app(app: Flask) -> None:
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    # `flask generate` and `flask catalog parse` run without a database.
    if app.config["DATABASE_URL"]:
        app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(app.config["DATABASE_URL"])
        app.config["SQLALCHEMY_ENGINE_OPTIONS"] = ENGINE_OPTIONS
        db.init_app(app)
    else:
        app.before_request(lambda: abort(503, message=MISSING_URL_MESSAGE))


@contextmanager
def require_database() -> Iterator[None]:
    """Turn a missing, unreachable or unmigrated database into a one-line command error."""
    if not current_app.config["DATABASE_URL"]:
        raise click.ClickException(MISSING_URL_MESSAGE)
    try:
        yield
    except OperationalError as error:
        cause = str(error.orig).partition("\n")[0]
        raise click.ClickException(
            f"Cannot use the database: start PostgreSQL or correct DATABASE_URL ({cause})."
        ) from error
    except ProgrammingError as error:
        if not isinstance(error.orig, psycopg.errors.UndefinedTable):
            raise
        raise click.ClickException("The database has no tables: run `flask db upgrade`.") from error
