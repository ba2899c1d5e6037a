"""Writes `openapi.json`: `python -m obiter.export_openapi`."""

import json
from pathlib import Path

from obiter.app import create_app
from obiter.settings import Settings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    """Return the OpenAPI document as JSON text."""
    # The document depends on no required setting, so only the defaults are set.
    app = create_app(Settings.model_construct())
    return json.dumps(app.openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
