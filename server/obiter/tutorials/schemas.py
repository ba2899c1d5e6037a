"""Request and response bodies of the tutorials feature."""

from obiter.schemas import ApiModel

# An id is also a file name, so it excludes separators, dots and uppercase letters.
TUTORIAL_ID_PATTERN = r"^[a-z0-9][a-z0-9-]{0,63}$"


class TutorialResponse(ApiModel):
    """A published tutorial."""

    id: str
    title: str
    duration_sec: int
    video_url: str
    order: int
