"""Generates and uploads small videos."""

import io
from functools import cache

import av

OPERATOR_TOKEN = "test-operator-token-0123456789abcdef"
OPERATOR_HEADERS = {"Authorization": f"Bearer {OPERATOR_TOKEN}"}
FRAME_RATE = 10
SAMPLE_RATE = 48_000


@cache
def encode_video(duration_sec=2, codec="h264", pix_fmt="yuv420p", audio_codec=None):
    """Return an MP4 file whose index follows its media data."""
    buffer = io.BytesIO()
    source_name = f"testsrc=size=64x64:rate={FRAME_RATE}:duration={duration_sec}"
    with (
        av.open(source_name, format="lavfi") as source,
        av.open(buffer, "w", format="mp4") as output,
    ):
        video = output.add_stream(codec, FRAME_RATE, width=64, height=64)
        video.codec_context.pix_fmt = pix_fmt
        if audio_codec:
            audio = output.add_stream(audio_codec, SAMPLE_RATE, layout="mono")
            output.mux(audio.encode(create_silence(duration_sec)) + audio.encode())
        for frame in source.decode(video=0):
            output.mux(video.encode(frame))
        output.mux(video.encode())
    return buffer.getvalue()


def create_silence(duration_sec):
    frame = av.AudioFrame("s16", "mono", SAMPLE_RATE * duration_sec)
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    return frame


def upload_tutorial(client, video=None, **fields):
    return client.post(
        "/operator/uploads",
        headers=OPERATOR_HEADERS,
        data={"id": "t1", "title": "Getting started", "order": 1} | fields,
        files={"video": ("video.mp4", encode_video() if video is None else video)},
    )


def get_upload(client, upload_id):
    return client.get(f"/operator/uploads/{upload_id}", headers=OPERATOR_HEADERS).json()


def delete_tutorial(client, tutorial_id):
    return client.delete(f"/operator/tutorials/{tutorial_id}", headers=OPERATOR_HEADERS)


def list_titles(client):
    return [tutorial["title"] for tutorial in client.get("/tutorials").json()]


def list_media_files(settings):
    return [path.name for path in settings.media_directory.rglob("*.*")]
