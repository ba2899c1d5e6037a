"""Reads API responses."""


def get_error(response):
    """Return the HTTP status and the error code of `response`."""
    return response.status_code, response.json()["code"]
