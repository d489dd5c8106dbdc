"""`flask generate`: writes the files that the app's build reads."""

import json
from pathlib import Path

import click
from flask import current_app
from flask.cli import with_appcontext

from tidemark.schemas import BundledShipSchema, BundledTierSchema
from tidemark.ships import KNOWN_SHIPS
from tidemark.tiers import DEFAULT_THRESHOLDS, build_tiers

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]


def render_generated_files() -> dict[str, str]:
    """Return each generated file's text, keyed by its path in the repository."""
    api = current_app.extensions["api"]
    documents = {
        "server/openapi.json": api.spec.to_dict(),
        "constants/ships.json": BundledShipSchema(many=True).dump(KNOWN_SHIPS.values()),
        "constants/default-tiers.json": BundledTierSchema(many=True).dump(
            build_tiers(DEFAULT_THRESHOLDS)
        ),
    }
    return {path: json.dumps(document, indent=2) + "\n" for path, document in documents.items()}


@click.command("generate")
@click.option("--check", is_flag=True, help="Write nothing; fail if a file is stale.")
@with_appcontext
def generate_files(check: bool) -> None:
    """Write openapi.json and the app's bundled ships and default tiers."""
    stale_paths = []
    for relative_path, text in render_generated_files().items():
        path = REPOSITORY_DIRECTORY / relative_path
        if path.is_file() and path.read_text("utf-8") == text:
            continue
        stale_paths.append(relative_path)
        if not check:
            path.parent.mkdir(exist_ok=True)
            path.write_text(text, "utf-8", newline="\n")
            click.echo(f"Wrote {relative_path}")
    if check and stale_paths:
        raise click.ClickException(f"Stale: {', '.join(stale_paths)}. Run `npm run generate`.")
