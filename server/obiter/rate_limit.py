"""A fixed-window rate limit, counted in PostgreSQL so that processes share it."""

import hmac
import math
from datetime import datetime, timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network

from fastapi import Request
from sqlalchemy import case, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from obiter.database import Base, Database
from obiter.dependencies import DatabaseDependency, SettingsDependency
from obiter.errors import ApiError, ErrorCode

WINDOW_DURATION = timedelta(minutes=1)


class RateLimitWindow(Base):
    """One client's request count in its current window."""

    __tablename__ = "rate_limit_windows"

    client_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


def get_client_network(host: str) -> str:
    """Return the /64 prefix of an IPv6 `host`, which one subscriber holds whole."""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def count_request(database: Database, client_hash: bytes) -> tuple[int, int]:
    """Add one request; return the window's request count and remaining seconds."""
    is_open = RateLimitWindow.expires_at > func.now()
    next_expiry = func.now() + WINDOW_DURATION
    statement = (
        insert(RateLimitWindow)
        .values(client_hash=client_hash, request_count=1, expires_at=next_expiry)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.client_hash],
            set_={
                "request_count": case(
                    (is_open, RateLimitWindow.request_count + 1), else_=1
                ),
                "expires_at": case(
                    (is_open, RateLimitWindow.expires_at), else_=next_expiry
                ),
            },
        )
        .returning(RateLimitWindow, func.now())
    )
    async with database.begin() as session:
        window, now = (await session.execute(statement)).one()
    return window.request_count, math.ceil((window.expires_at - now).total_seconds())


async def enforce_rate_limit(
    request: Request, database: DatabaseDependency, settings: SettingsDependency
) -> None:
    """Raise `rate_limited` once the client exceeds `rate_limit_per_minute`."""
    network = get_client_network(request.client.host if request.client else "")
    key = settings.token_signing_key.get_secret_value()
    client_hash = hmac.digest(key.encode(), f"rate-limit:{network}".encode(), "sha256")
    request_count, remaining_sec = await count_request(database, client_hash)
    if request_count > settings.rate_limit_per_minute:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"More than {settings.rate_limit_per_minute} requests in one minute",
            retry_after_sec=remaining_sec,
        )
