"""Encodes captured frames. Usage: encode_video.py FRAME_LIST_PATH OUTPUT_PATH"""

import json
import sys
from collections.abc import Iterator
from fractions import Fraction
from itertools import groupby
from pathlib import Path

import av
from av.video.frame import PictureType

PIXEL_FORMAT = "yuv420p"
# High profile at level 3.1 is within the hardware decoders of iOS and Android.
ENCODER_OPTIONS = {
    "profile": "high",
    "level": "3.1",
    "preset": "slow",
    "tune": "animation",
    "crf": "24",
    "x264-params": "colorprim=bt709:transfer=iec61966-2-1:colormatrix=bt709",
}


def read_image(image_path: str) -> av.VideoFrame:
    """Return the JPEG at `image_path` as a limited-range BT.709 frame."""
    with av.open(image_path) as container:
        frame = next(container.decode(video=0)).reformat(
            format=PIXEL_FORMAT,
            src_colorspace="ITU601",
            dst_colorspace="ITU709",
            src_color_range="JPEG",
            dst_color_range="MPEG",
        )
    # A decoded JPEG is an I-frame, which would force a keyframe in the output.
    frame.pict_type = PictureType.NONE
    return frame


def read_frames(image_paths: list[str]) -> Iterator[av.VideoFrame]:
    """Yield one frame per path, decoding consecutive equal paths once."""
    for image_path, repetitions in groupby(image_paths):
        frame = read_image(image_path)
        yield from (frame for _ in repetitions)


def encode_video(image_paths: list[str], frame_rate: int, output_path: str) -> None:
    """Write an H.264 MP4 whose index precedes its data, so that it streams."""
    with av.open(output_path, "w", options={"movflags": "faststart"}) as container:
        stream = container.add_stream("libx264", frame_rate, ENCODER_OPTIONS)
        first_frame = read_image(image_paths[0])
        stream.cctx.width, stream.cctx.height = first_frame.width, first_frame.height
        stream.cctx.pix_fmt = PIXEL_FORMAT
        for index, frame in enumerate(read_frames(image_paths)):
            frame.pts, frame.time_base = index, Fraction(1, frame_rate)
            container.mux(stream.encode(frame))
        container.mux(stream.encode())


if __name__ == "__main__":
    frame_list = json.loads(Path(sys.argv[1]).read_bytes())
    encode_video(frame_list["imagePaths"], frame_list["frameRate"], sys.argv[2])
