"""Checking and rewriting a video."""

import io

import av
import pytest

from obiter.tutorials.video import InvalidVideoError, prepare_video
from tests.support.tutorials import encode_video


@pytest.fixture
def prepare_bytes(tmp_path):
    def prepare_bytes(content):
        (tmp_path / "source").write_bytes(content)
        prepare_video(tmp_path / "source", tmp_path / "output")
        return (tmp_path / "output").read_bytes()

    return prepare_bytes


def test_moves_the_index_before_the_media_data(prepare_bytes):
    output = prepare_bytes(encode_video())

    assert output.index(b"moov") < output.index(b"mdat")


def test_keeps_every_frame(prepare_bytes):
    output = prepare_bytes(encode_video(duration_sec=2))

    with av.open(io.BytesIO(output)) as container:
        assert len(list(container.decode(video=0))) == 20


def test_keeps_the_audio_stream(prepare_bytes):
    output = prepare_bytes(encode_video(audio_codec="aac"))

    with av.open(io.BytesIO(output)) as container:
        assert [stream.type for stream in container.streams] == ["video", "audio"]


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ({"codec": "mpeg4"}, "The video codec is mpeg4; expected h264"),
        ({"audio_codec": "ac3"}, "The audio codec is ac3; expected aac"),
        ({"pix_fmt": "yuv444p"}, "The pixel format is yuv444p; expected yuv420p"),
    ],
)
def test_rejects_a_format_that_phones_cannot_play(
    prepare_bytes, options, expected_message
):
    with pytest.raises(InvalidVideoError, match=expected_message):
        prepare_bytes(encode_video(**options))


@pytest.mark.parametrize("content", [b"", b"text", b"ffconcat version 1.0\nfile a.mp4"])
def test_rejects_a_file_that_is_not_mp4(prepare_bytes, content):
    with pytest.raises(InvalidVideoError, match="cannot be processed as MP4"):
        prepare_bytes(content)


def test_rejects_a_truncated_file_with_an_intact_index(prepare_bytes):
    faststart_video = prepare_bytes(encode_video())

    with pytest.raises(InvalidVideoError, match="truncated"):
        prepare_bytes(faststart_video[:-100])


def test_rejects_damaged_media_data(prepare_bytes):
    video = bytearray(encode_video())
    middle_index = len(video) // 2
    video[middle_index : middle_index + 500] = bytes(500)

    with pytest.raises(InvalidVideoError):
        prepare_bytes(video)
