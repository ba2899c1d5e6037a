"""`GET /media/{id}.mp4`."""

import pytest

from tests.support.responses import get_error


@pytest.fixture(autouse=True)
def media_files(settings):
    video_directory = settings.media_directory / "videos"
    video_directory.mkdir(parents=True)
    (video_directory / "t1.mp4").write_bytes(b"0123456789")
    (settings.media_directory / "private.mp4").write_bytes(b"private")


def test_streams_the_whole_video(client):
    assert client.get("/media/t1.mp4").content == b"0123456789"


def test_head_describes_the_video(client):
    headers = client.head("/media/t1.mp4").headers

    assert headers["Content-Type"] == "video/mp4"
    assert headers["Content-Length"] == "10"
    assert headers["Accept-Ranges"] == "bytes"


@pytest.mark.parametrize(
    ("byte_range", "expected_content"),
    [("0-1", b"01"), ("7-", b"789"), ("-2", b"89")],
)
def test_range_selects_bytes(client, byte_range, expected_content):
    response = client.get("/media/t1.mp4", headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, expected_content)


def test_range_beyond_the_end_gives_416(client):
    response = client.get("/media/t1.mp4", headers={"Range": "bytes=10-"})

    assert response.status_code == 416


@pytest.mark.parametrize(
    "tutorial_id", ["t2", "..%2Fprivate", "..%5Cprivate", "t1%00", "t1%0A", "a" * 300]
)
def test_unknown_or_malformed_id_gives_404(client, tutorial_id):
    assert get_error(client.get(f"/media/{tutorial_id}.mp4")) == (404, "not_found")
