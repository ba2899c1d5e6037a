"""Obiter's API server."""
