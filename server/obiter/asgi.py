"""The API's entry point: `uvicorn obiter.asgi:app`."""

import logging

from obiter.app import create_app
from obiter.settings import Settings

logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")

app = create_app(Settings())
