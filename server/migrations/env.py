"""Alembic environment, run by `flask db` inside the application context."""

from logging.config import fileConfig

from alembic import context
from flask import current_app
from sqlalchemy import text

from shapeshore.database import db

fileConfig(context.config.config_file_name, disable_existing_loggers=False)
options = {"target_metadata": db.metadata, **current_app.extensions["migrate"].configure_args}

if context.is_offline_mode():
    context.configure(url=db.engine.url, literal_binds=True, **options)
    with context.begin_transaction():
        context.run_migrations()
else:
    with db.engine.begin() as connection:
        # The request timeout is too short for building an index on a large table.
        connection.execute(text("SET LOCAL statement_timeout = 0"))
        context.configure(connection=connection, **options)
        context.run_migrations()
