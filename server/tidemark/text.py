"""Normalization of cell text and of names used as lookup keys."""

import csv
import re
import unicodedata
from importlib.resources import files

# Trademark signs, soft hyphens and zero-width characters.
_IGNORED_CHARACTERS = re.compile("[\u00ae\u2122\u00ad\u200b-\u200f\u2060\ufeff]")
_CONTROL_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\ud800-\udfff]")
_WORD = re.compile(r"[^\W\d_]+(?:['\u2019][^\W\d_]+)?")


def clean_text(text: str) -> str:
    """Return `text` without invisible characters and with single spaces between words."""
    if not (text.isascii() and text.isprintable()):
        text = unicodedata.normalize("NFKC", _IGNORED_CHARACTERS.sub("", text))
        text = _CONTROL_CHARACTERS.sub(" ", text)
    return " ".join(text.split())


def build_key(text: str) -> str:
    """Return the lowercase ASCII words of `text`, without accents or punctuation."""
    unaccented = re.sub("[\u0300-\u036f'\u2019]", "", unicodedata.normalize("NFD", text))
    return " ".join(re.findall("[a-z0-9]+", unaccented.lower()))


def capitalize_words(text: str) -> str:
    """Like `str.title`, except that a letter after an apostrophe stays lowercase."""
    return _WORD.sub(lambda word: word[0].capitalize(), text)


def read_packaged_table(file_name: str) -> list[dict[str, str]]:
    """Return the rows of a CSV file in the package's data directory."""
    text = files("tidemark").joinpath("data", file_name).read_text("utf-8")
    return list(csv.DictReader(text.splitlines()))
