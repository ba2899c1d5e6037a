"""Alembic migrations."""

import io

import psycopg
from alembic import command

from database_admin import create_alembic_config, create_temporary_database
from tests.support.tutorials import upload_tutorial


def test_migrations_match_the_models_beside_the_broker_tables(client, database_url):
    upload_tutorial(client)
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        command.upgrade(config, "head")

        command.downgrade(config, "base")

        with psycopg.connect(database_url) as connection:
            query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
            assert connection.execute(query).fetchall() == [("alembic_version",)]
