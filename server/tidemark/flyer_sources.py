"""Fetches flyers by offer code from a directory or an HTTP base URL."""

import time
from http import HTTPStatus
from pathlib import Path
from typing import NamedTuple, Protocol

import urllib3

from tidemark.errors import CatalogError, FlyerSourceError
from tidemark.flyers import limits
from tidemark.flyers.reader import FLYER_SUFFIXES, read_flyer_bytes

SOCKET_TIMEOUT_SECONDS = 15.0
DOWNLOAD_TIMEOUT_SECONDS = 120.0
MAX_REDIRECT_COUNT = 3
CHUNK_BYTES = 64 * 1024


class SourceFile(NamedTuple):
    name: str
    content: bytes


class FlyerSource(Protocol):
    def fetch_file(self, stem: str) -> SourceFile | None:
        """Return the file for a chart id or offer code, or None if it is not published yet."""


def create_flyer_source(location: str | None) -> FlyerSource:
    if not location:
        raise CatalogError("FLYER_SOURCE is not set; expected a directory or an HTTP base URL.")
    if location.lower().startswith(("http://", "https://")):
        return HttpSource(location)
    return DirectorySource(Path(location))


class DirectorySource:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def fetch_file(self, stem: str) -> SourceFile | None:
        try:
            paths = {path.name.lower(): path for path in self._directory.iterdir()}
        except OSError as error:
            raise FlyerSourceError(f"FLYER_SOURCE {self._directory}: {error.strerror}") from error
        for suffix in FLYER_SUFFIXES:
            if path := paths.get(stem.lower() + suffix):
                return SourceFile(path.name, read_flyer_bytes(path))
        return None


class HttpSource:
    def __init__(
        self,
        base_url: str,
        socket_timeout_seconds: float = SOCKET_TIMEOUT_SECONDS,
        download_timeout_seconds: float = DOWNLOAD_TIMEOUT_SECONDS,
    ) -> None:
        self._base_url = base_url.rstrip("/")
        self._socket_timeout_seconds = socket_timeout_seconds
        self._download_timeout_seconds = download_timeout_seconds

    def fetch_file(self, stem: str) -> SourceFile | None:
        name = f"{stem}.pdf"
        # The Celery task retries the whole run, which also covers a failure in mid-body.
        redirects_only = urllib3.Retry(
            connect=0,
            read=0,
            other=0,
            redirect=MAX_REDIRECT_COUNT,
            respect_retry_after_header=False,
        )
        try:
            with (
                urllib3.PoolManager(timeout=self._socket_timeout_seconds) as pool,
                pool.request(
                    "GET", f"{self._base_url}/{name}", retries=redirects_only, preload_content=False
                ) as response,
            ):
                if response.status in (HTTPStatus.NOT_FOUND, HTTPStatus.GONE):
                    return None
                if response.status != HTTPStatus.OK:
                    raise FlyerSourceError(f"{name}: HTTP status {response.status}")
                return SourceFile(name, self._read_body(name, response))
        except urllib3.exceptions.HTTPError as error:
            raise FlyerSourceError(f"{name}: download failed ({error})") from error

    def _read_body(self, name: str, response: urllib3.BaseHTTPResponse) -> bytes:
        deadline = time.monotonic() + self._download_timeout_seconds
        content = bytearray()
        while chunk := response.read1(CHUNK_BYTES, decode_content=True):
            content += chunk
            limits.check_file_size(name, len(content))
            if time.monotonic() > deadline:
                raise FlyerSourceError(
                    f"{name}: download exceeded {self._download_timeout_seconds:g} seconds"
                )
        return bytes(content)
