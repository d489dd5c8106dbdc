"""Tidemark's catalog service."""

from flask import Flask
from flask_smorest import Api

from tidemark.api import blueprint
from tidemark.generate import generate_files


def create_app() -> Flask:
    app = Flask(__name__, static_folder=None)
    app.config.update(API_TITLE="Tidemark catalog", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    Api(app).register_blueprint(blueprint)
    app.cli.add_command(generate_files)
    return app
