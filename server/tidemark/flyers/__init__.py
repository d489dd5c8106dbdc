"""Reads flyer files into rows. `reader.parse_flyer` is the entry point; no database is needed."""
