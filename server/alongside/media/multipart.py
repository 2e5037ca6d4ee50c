"""Streams one file out of a multipart body. `Request.form` would spool it to the system's /tmp."""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Request
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header
from starlette.requests import ClientDisconnect

from alongside.errors import ErrorCode, InvalidInputError
from alongside.limits import MAX_UPLOAD_BYTES
from alongside.middleware.body_limit import check_body_size

FILE_FIELD_NAME = "file"
# A phone that loses its signal never closes the connection.
READ_TIMEOUT_SECONDS = 120


class FileFieldParser:
    """Extracts the content of the first part named `FILE_FIELD_NAME`, and ignores other parts."""

    def __init__(self, boundary: bytes) -> None:
        self.is_file_complete = False
        self._is_in_file = False
        self._header_name = bytearray()
        self._header_value = bytearray()
        self._file_chunks: list[bytes] = []
        self._parser = MultipartParser(
            boundary,
            {
                "on_header_field": self._append_header_name,
                "on_header_value": self._append_header_value,
                "on_header_end": self._finish_header,
                "on_part_data": self._append_part_data,
                "on_part_end": self._finish_part,
            },
        )

    def parse_chunk(self, body_chunk: bytes) -> bytes:
        """Return the file's bytes within `body_chunk`."""
        self._file_chunks.clear()
        self._parser.write(body_chunk)
        return b"".join(self._file_chunks)

    def _append_header_name(self, data: bytes, start: int, end: int) -> None:
        self._header_name += data[start:end]

    def _append_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _finish_header(self) -> None:
        if self._header_name.lower() == b"content-disposition" and not self.is_file_complete:
            _, options = parse_options_header(bytes(self._header_value))
            self._is_in_file = options.get(b"name") == FILE_FIELD_NAME.encode()
        self._header_name.clear()
        self._header_value.clear()

    def _append_part_data(self, data: bytes, start: int, end: int) -> None:
        if self._is_in_file:
            self._file_chunks.append(data[start:end])

    def _finish_part(self) -> None:
        if self._is_in_file:
            self._is_in_file = False
            self.is_file_complete = True


async def stream_file_field(request: Request) -> AsyncIterator[bytes]:
    """Yield the uploaded file in chunks. No body is read before the first iteration."""
    content_type, options = parse_options_header(request.headers.get("content-type"))
    if content_type != b"multipart/form-data" or b"boundary" not in options:
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST, "Content-Type is not multipart/form-data with a boundary"
        )

    body_chunks = request.stream()
    byte_count = 0
    try:
        parser = FileFieldParser(options[b"boundary"])
        while body_chunk := await asyncio.wait_for(anext(body_chunks, b""), READ_TIMEOUT_SECONDS):
            file_chunk = parser.parse_chunk(body_chunk)
            byte_count += len(file_chunk)
            check_body_size(byte_count, MAX_UPLOAD_BYTES)
            yield file_chunk
    except (FormParserError, ClientDisconnect, TimeoutError) as error:
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST, f"reading the multipart body raised {type(error).__name__}"
        ) from error
    if not parser.is_file_complete:
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST, f"body has no complete part with name={FILE_FIELD_NAME}"
        )
