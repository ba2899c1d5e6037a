"""Runs Alembic's migrations against `DATABASE_URL`."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import obiter.app  # noqa: F401 (registers every table on Base.metadata)
from obiter.database import Base, build_engine_url
from obiter.settings import DatabaseSettings


def is_managed_name(name: str | None, object_type: str, _: object) -> bool:
    """Exclude the tables of Celery's PostgreSQL broker, which have no model here."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


def get_database_url() -> str:
    """Return the URL that a programmatic caller passed, or else `DATABASE_URL`."""
    database_url: str | None = context.config.attributes.get("database_url")
    return database_url or DatabaseSettings().database_url


def run_migrations() -> None:
    """Run the requested migrations in one transaction."""
    url = build_engine_url(get_database_url())
    with create_engine(url, poolclass=NullPool).connect() as connection:
        context.configure(
            connection, target_metadata=Base.metadata, include_name=is_managed_name
        )
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
