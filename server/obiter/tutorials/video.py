"""Checks a video and rewrites it so that playback starts before the download ends."""

from pathlib import Path

import av
from av.container import InputContainer

# What the built-in players of both Android and iOS decode.
VIDEO_CODEC = "h264"
AUDIO_CODEC = "aac"
PIXEL_FORMATS = ("yuv420p", "yuvj420p")


class InvalidVideoError(Exception):
    """The file cannot be published. The message is for the operator."""


def open_mp4(path: Path) -> InputContainer:
    """Open `path` as MP4 only: a detected playlist could open other files or URLs."""
    return av.open(path, "r", format="mp4")


def select_streams(source: InputContainer) -> list[av.VideoStream | av.AudioStream]:
    """Return the first video stream and the first audio stream, if any."""
    return [*source.streams.video[:1], *source.streams.audio[:1]]


def check_codecs(source: InputContainer) -> None:
    """Raise unless phones can play the streams of `source`."""
    if not source.streams.video:
        raise InvalidVideoError("The file has no video stream")
    for stream in select_streams(source):
        expected_codec = VIDEO_CODEC if stream.type == "video" else AUDIO_CODEC
        codec = stream.codec_context.name if stream.codec_context else "unknown"
        if codec != expected_codec:
            message = f"The {stream.type} codec is {codec}; expected {expected_codec}"
            raise InvalidVideoError(message)
    pixel_format = source.streams.video[0].codec_context.pix_fmt
    if pixel_format not in PIXEL_FORMATS:
        message = f"The pixel format is {pixel_format}; expected {PIXEL_FORMATS[0]}"
        raise InvalidVideoError(message)


def check_completeness(source: InputContainer, size_bytes: int) -> None:
    """Raise if the index of `source` points beyond the end of the file."""
    for stream in select_streams(source):
        if any(entry.pos + entry.size > size_bytes for entry in stream.index_entries):
            raise InvalidVideoError(f"The file is truncated at {size_bytes} bytes")


def check_frames(source: InputContainer) -> None:
    """Decode the whole video stream, and raise if it is empty or damaged."""
    frame_count = 0
    for frame_count, frame in enumerate(source.decode(video=0), start=1):
        if frame.is_corrupt:
            raise InvalidVideoError(f"Frame {frame_count} is damaged")
    if frame_count == 0:
        raise InvalidVideoError("The video stream has no frames")


def write_faststart_copy(source: InputContainer, output_path: Path) -> None:
    """Copy the streams without re-encoding, with the index before the media data."""
    options = {"movflags": "+faststart"}
    with av.open(output_path, "w", format="mp4", options=options) as output:
        streams = select_streams(source)
        output_streams = {
            stream.index: output.add_stream_from_template(stream) for stream in streams
        }
        for packet in source.demux(*streams):
            # The demuxer ends each stream with an empty packet.
            if packet.stream and packet.size > 0:
                packet.stream = output_streams[packet.stream.index]
                output.mux(packet)


def prepare_video(source_path: Path, output_path: Path) -> int:
    """Write a checked copy to `output_path` and return its duration in seconds."""
    try:
        with open_mp4(source_path) as source:
            check_completeness(source, source_path.stat().st_size)
            check_codecs(source)
            check_frames(source)
        with open_mp4(source_path) as source:
            write_faststart_copy(source, output_path)
        with open_mp4(output_path) as output:
            return max(1, round((output.duration or 0) / av.time_base))
    except av.FFmpegError as error:
        message = f"The file cannot be processed as MP4: {error.strerror}"
        raise InvalidVideoError(message) from error
