"""Loads the list of published tutorials."""

import asyncio

from pydantic import TypeAdapter
from sqlalchemy import select

from obiter.database import Database
from obiter.tutorials.models import Tutorial
from obiter.tutorials.schemas import TutorialResponse

tutorial_list_adapter = TypeAdapter(list[TutorialResponse])


def build_tutorial_response(tutorial: Tutorial, public_url: str) -> TutorialResponse:
    """Return `tutorial` with its absolute video URL."""
    return TutorialResponse(
        id=tutorial.id,
        title=tutorial.title,
        duration_sec=tutorial.duration_sec,
        video_url=f"{public_url}/media/{tutorial.id}.mp4",
        order=tutorial.order,
    )


class TutorialListLoader:
    """Lets concurrent requests share one query. No finished result is reused."""

    def __init__(self, database: Database, public_url: str) -> None:
        self._database = database
        self._public_url = public_url
        self._query_task: asyncio.Task[bytes] | None = None

    async def load_json(self) -> bytes:
        """Return the tutorials, sorted by `order`, as a JSON array."""
        if self._query_task is None or self._query_task.done():
            self._query_task = asyncio.create_task(self._query_json())
        # One cancelled request must not cancel the query for the others.
        return await asyncio.shield(self._query_task)

    async def _query_json(self) -> bytes:
        statement = select(Tutorial).order_by(Tutorial.order, Tutorial.id)
        async with self._database() as session:
            rows = (await session.scalars(statement)).all()
        return tutorial_list_adapter.dump_json(
            [build_tutorial_response(row, self._public_url) for row in rows]
        )
