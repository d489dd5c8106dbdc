"""Entry point that `flask` discovers in this directory."""

from tidemark import create_app

app = create_app()
