"""Refusals that services raise. Each `message` is shown to the contractor as it stands."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Self


class ApiError(Exception):
    status: HTTPStatus

    def __init__(
        self,
        code: str,
        message: str,
        *,
        fields: Mapping[str, str] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.fields = dict(fields or {})
        self.retry_after_seconds = retry_after_seconds


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__("unauthorized", "Sign in to continue")


class CreditExceededError(ApiError):
    """The only 403, because the app shows the credit message for that status."""

    status = HTTPStatus.FORBIDDEN

    def __init__(self) -> None:
        super().__init__("credit_exceeded", "Exceeds available credit – contact your branch")


class NotFoundError(ApiError):
    """The row is absent, or belongs to another user or account."""

    status = HTTPStatus.NOT_FOUND

    def __init__(self, message: str) -> None:
        super().__init__("not_found", message)


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    @classmethod
    def for_field(cls, code: str, field_path: str, message: str) -> Self:
        return cls(code, message, fields={field_path: message})


class TooManyRequestsError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message, retry_after_seconds=5)
