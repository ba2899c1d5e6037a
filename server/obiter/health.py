"""Probes for a load balancer or an orchestrator."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from obiter.dependencies import DatabaseDependency
from obiter.errors import ErrorCode, describe_errors
from obiter.schemas import ApiModel

router = APIRouter(prefix="/health", tags=["health"])


class HealthResponse(ApiModel):
    """A passed probe."""

    status: Literal["ok"] = "ok"


@router.get("/live")
async def check_liveness() -> HealthResponse:
    """Succeed while the process serves requests."""
    return HealthResponse()


@router.get("/ready", responses=describe_errors(ErrorCode.SERVICE_UNAVAILABLE))
async def check_readiness(database: DatabaseDependency) -> HealthResponse:
    """Succeed while PostgreSQL answers queries."""
    async with database() as session:
        await session.execute(select(1))
    return HealthResponse()
