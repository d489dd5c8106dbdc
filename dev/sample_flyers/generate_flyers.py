"""Writes sample flyers to OUTPUT_DIRECTORY/final and OUTPUT_DIRECTORY/draft.

server/.venv/bin/python dev/sample_flyers/generate_flyers.py OUTPUT_DIRECTORY
"""

from datetime import date, datetime
from pathlib import Path

import click

from flyer_files import render_chart_files
from sample_charts import build_sample_charts
from tidemark.cli import ISO_DATE


@click.command()
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
@click.option("--today", type=ISO_DATE, help="The date that the charts are relative to.")
@click.option("--scale", type=click.IntRange(1, 50), default=1, help="Multiple of the real size.")
@click.option("--format", "file_format", type=click.Choice(["pdf", "csv"]), default="pdf")
def generate_flyers(
    output_directory: Path, today: datetime | None, scale: int, file_format: str
) -> None:
    """Write last month's and this month's final charts, and next month's drafts."""
    for chart in build_sample_charts(today.date() if today else date.today(), scale):
        directory = output_directory / ("final" if chart.is_final else "draft")
        directory.mkdir(parents=True, exist_ok=True)
        files = render_chart_files(chart, file_format)
        for file_name, content in files.items():
            (directory / file_name).write_bytes(content)
        click.echo(f"Wrote {len(files)} files of chart {chart.chart_id} to {directory}")


if __name__ == "__main__":
    generate_flyers()
