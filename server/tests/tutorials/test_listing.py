"""`GET /tutorials`."""

import asyncio

from sqlalchemy import event

from obiter.database import open_database
from obiter.tutorials.listing import TutorialListLoader
from tests.support.tutorials import encode_video, list_titles


def test_list_is_empty_before_publishing(client):
    assert client.get("/tutorials").json() == []


def test_lists_a_published_tutorial_with_its_duration(client, publish_video):
    publish_video(encode_video(duration_sec=3))

    assert client.get("/tutorials").json() == [
        {
            "id": "t1",
            "title": "Getting started",
            "durationSec": 3,
            "videoUrl": "https://api.example.com/media/t1.mp4",
            "order": 1,
        }
    ]


def test_sorts_by_order(client, publish_video):
    publish_video(id="a", title="Tenth", order=10)
    publish_video(id="b", title="Second", order=2)

    assert list_titles(client) == ["Second", "Tenth"]


def test_only_shared_caches_may_skip_revalidation(client):
    cache_control = client.get("/tutorials").headers["Cache-Control"]

    assert cache_control == "public, max-age=0, s-maxage=60, must-revalidate"


def test_current_etag_gives_304(client):
    etag = client.get("/tutorials").headers["ETag"]

    assert client.get("/tutorials", headers={"If-None-Match": etag}).status_code == 304


def test_publishing_invalidates_the_etag(client, publish_video):
    etag = client.get("/tutorials").headers["ETag"]

    publish_video()

    assert client.get("/tutorials", headers={"If-None-Match": etag}).status_code == 200


def test_concurrent_requests_share_one_query(settings):
    checkouts = []

    async def load_concurrently():
        async with open_database(settings) as database:
            pool = database.kw["bind"].pool
            event.listen(
                pool, "checkout", lambda *arguments: checkouts.append(arguments)
            )
            loader = TutorialListLoader(database, settings.public_url)
            return await asyncio.gather(loader.load_json(), loader.load_json())

    bodies = asyncio.run(load_concurrently())

    assert (bodies, len(checkouts)) == ([b"[]", b"[]"], 1)
