"""A development stand-in for Dropbox that serves a local directory."""
