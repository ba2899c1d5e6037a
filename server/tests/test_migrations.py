"""Alembic migrations."""

import io

import psycopg
import pytest
from alembic import command

from database_admin import create_alembic_config, create_temporary_database


@pytest.fixture
def new_database_url():
    with create_temporary_database() as url:
        yield url


def fetch_rows(database_url, query):
    with psycopg.connect(database_url) as connection:
        return connection.execute(query).fetchall()


def test_migrations_match_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


def test_broker_queue_exists_before_any_worker_starts(new_database_url):
    assert fetch_rows(new_database_url, "SELECT name FROM kombu_queue") == [("celery",)]


def test_downgrade_removes_every_table(new_database_url):
    command.downgrade(create_alembic_config(new_database_url), "base")

    query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
    assert fetch_rows(new_database_url, query) == [("alembic_version",)]


def test_upgrade_works_after_a_downgrade(new_database_url):
    command.downgrade(create_alembic_config(new_database_url), "base")

    command.upgrade(create_alembic_config(new_database_url), "head")

    assert fetch_rows(new_database_url, "SELECT count(*) FROM tutorials") == [(0,)]
