"""Tutorial videos: listing, streaming and publishing."""
