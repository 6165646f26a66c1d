"""The external services that an entry point passes to create_app."""

from typing import Protocol, cast

from flask import current_app


class MailError(Exception):
    """The mail server is unreachable, or refused the message."""


class RecipientRefusedError(MailError):
    """The mail server refused the address for good, so a retry cannot succeed."""


class MailSender(Protocol):
    def send_mail(self, *, to: str, subject: str, body: str) -> None:
        """Send one plain-text message, or raise MailError."""


class StorageError(Exception):
    """The file storage is unreachable, or refused the request."""


class FileStorage(Protocol):
    def write_file(self, key: str, content: bytes, content_type: str) -> None:
        """Store `content` under `key`, or raise StorageError."""

    def read_file(self, key: str) -> bytes | None:
        """Return the content under `key`, None if there is none, or raise StorageError."""


def get_mail_sender() -> MailSender:
    return cast(MailSender, current_app.extensions["mail_sender"])


def get_file_storage() -> FileStorage:
    return cast(FileStorage, current_app.extensions["file_storage"])
