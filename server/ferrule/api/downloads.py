"""Responses that are files."""

from collections.abc import Iterable

from flask import Response

FILE_SCHEMA = {"type": "string", "format": "binary"}


def build_download_response(
    content: bytes | Iterable[bytes], mime_type: str, file_name: str
) -> Response:
    response = Response(content, mimetype=mime_type)
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    return response
