"""Runs servers on ephemeral local ports, and waits for conditions."""

import socket
import threading
import time
from contextlib import contextmanager

import uvicorn

WAIT_TIMEOUT_SEC = 60


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SEC
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value} was falsy for {WAIT_TIMEOUT_SEC} s")
        time.sleep(0.02)
    return value


def find_free_port():
    """Return a local port on which nothing listens."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def serve_app(app):
    """Run the ASGI `app` under Uvicorn in a thread, and yield its base URL."""
    config = uvicorn.Config(app, port=0, log_config=None, timeout_graceful_shutdown=1)
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run)
    thread.start()
    try:
        wait_until(lambda: server.started)
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        thread.join()
