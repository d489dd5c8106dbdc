"""Alembic's entry point, which `flask db` runs."""

from alembic import context

from tidemark.database import db, require_database
from tidemark.models import Model

with require_database():
    if context.is_offline_mode():
        context.configure(url=db.engine.url, literal_binds=True)
        with context.begin_transaction():
            context.run_migrations()
    else:
        with db.engine.begin() as connection:
            context.configure(connection=connection, target_metadata=Model.metadata)
            context.run_migrations()
