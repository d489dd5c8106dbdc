"""Tidemark's catalog service."""

from collections.abc import Mapping
from typing import Any

from flask import Flask

from tidemark import api, database
from tidemark.cli import catalog_commands
from tidemark.error_reporting import init_error_reporting
from tidemark.generate import generate_files
from tidemark.settings import read_settings


def create_app(config_overrides: Mapping[str, Any] | None = None) -> Flask:
    app = Flask(__name__, static_folder=None)
    app.config.update(read_settings(), **(config_overrides or {}))
    init_error_reporting(app.config["SENTRY_DSN"])
    database.init_app(app)
    api.init_app(app)
    app.cli.add_command(catalog_commands)
    app.cli.add_command(generate_files)
    return app
