"""Seeding the development database."""

import asyncio
import json
import os

import pytest

from seed_tutorials import seed_tutorials
from tests.support.database import count_rows
from tests.support.tutorials import encode_video, list_titles


@pytest.fixture
def seed_manifest(settings, tmp_path):
    video_path = tmp_path / "videos" / "t1.mp4"
    video_path.parent.mkdir()
    video_path.write_bytes(encode_video(duration_sec=3))
    os.utime(video_path, (0, 0))

    def seed_manifest(**fields):
        entry = {"id": "t1", "title": "Getting started", "order": 1} | fields
        (tmp_path / "tutorials.json").write_text(json.dumps([entry]))
        asyncio.run(seed_tutorials(settings, tmp_path))

    return seed_manifest


def test_publishes_with_the_true_duration(client, seed_manifest):
    seed_manifest()

    assert client.get("/tutorials").json()[0]["durationSec"] == 3


def test_skips_an_unchanged_tutorial(connection, seed_manifest):
    seed_manifest()

    seed_manifest()

    assert count_rows(connection, "tutorial_uploads") == 1


def test_updates_a_changed_title(client, seed_manifest):
    seed_manifest(title="Old")

    seed_manifest(title="New")

    assert list_titles(client) == ["New"]


def test_names_a_missing_video(seed_manifest, capsys):
    seed_manifest(id="t2")

    assert "t2.mp4 is missing" in capsys.readouterr().out
