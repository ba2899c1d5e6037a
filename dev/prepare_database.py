"""Creates, migrates and seeds the development database. dev/launcher runs it."""

import asyncio
import sys
from pathlib import Path

import psycopg
from alembic import command
from sqlalchemy import make_url

from database_admin import create_alembic_config, create_database_if_missing
from obiter.settings import Settings
from seed_tutorials import seed_tutorials

TUTORIALS_DIRECTORY = Path(__file__).parent / "tutorials"

POSTGRESQL_INSTRUCTIONS = """\
Cannot use PostgreSQL at {url}:
  {reason}

If PostgreSQL is not running, install and start it:
  macOS:           brew install postgresql@17 && brew services start postgresql@17
  Debian, Ubuntu:  sudo apt install postgresql && sudo service postgresql start

If it refuses your user, create a role that may create databases:
  sudo -u postgres psql -c "CREATE ROLE obiter LOGIN CREATEDB PASSWORD 'obiter'"
  export DATABASE_URL=postgresql://obiter:obiter@localhost:5432"""


def prepare_database(settings: Settings) -> None:
    """Bring the database up to date, or exit with instructions."""
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        # A URL object prints with its password masked.
        url = make_url(settings.database_url)
        reason = str(error).splitlines()[0]
        sys.exit(POSTGRESQL_INSTRUCTIONS.format(url=url, reason=reason))
    command.upgrade(create_alembic_config(settings.database_url), "head")
    asyncio.run(seed_tutorials(settings, TUTORIALS_DIRECTORY))


if __name__ == "__main__":
    prepare_database(Settings())
