"""PostgreSQL connections and the declarative base class."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime

from sqlalchemy import URL, DateTime, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

from obiter.settings import DatabaseSettings

CONNECT_TIMEOUT_SEC = 5

# Code receives the factory and opens short transactions, so that no request holds
# a connection while it waits on Dropbox or on a slow client.
Database = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    """Base class of every table."""

    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "ix": "ix_%(column_0_label)s",
                "uq": "uq_%(table_name)s_%(column_0_name)s",
            }
        ),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


def build_engine_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver selected."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


@asynccontextmanager
async def open_database(settings: DatabaseSettings) -> AsyncIterator[Database]:
    """Yield a session factory whose pool connects lazily and closes on exit."""
    engine = create_async_engine(
        build_engine_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Replaces connections that a PostgreSQL restart has closed.
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SEC},
    )
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()
