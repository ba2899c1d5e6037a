"""The Dropbox link: authorization, and read-only access to the app folder."""
