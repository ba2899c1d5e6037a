"""Creates and drops the databases of development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost:5432"
PYPROJECT_PATH = Path(__file__).parent.parent / "server" / "pyproject.toml"


def replace_database_name(database_url: str, name: str) -> str:
    """Return the URL of database `name` on the same PostgreSQL server."""
    url = make_url(database_url).set(database=name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the server in `database_url`."""
    url = replace_database_name(database_url, "postgres")
    return psycopg.connect(url, autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [name]).fetchone() is None:
            statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server in `DATABASE_URL`."""
    name = f"obiter_temporary_{secrets.token_hex(6)}"
    server_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    database_url = replace_database_name(server_url, name)
    create_database_if_missing(database_url)
    try:
        command.upgrade(create_alembic_config(database_url), "head")
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(SQL("DROP DATABASE {} (FORCE)").format(Identifier(name)))


def create_alembic_config(database_url: str) -> Config:
    """Return the configuration with which Alembic commands target `database_url`."""
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})
