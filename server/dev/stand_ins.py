"""Replacements for the mail server and S3."""

from pathlib import Path


class Outbox:
    """Keeps each message in `messages`, newest first, and prints it."""

    def __init__(self) -> None:
        self.messages: list[dict[str, str]] = []

    def send_mail(self, *, to: str, subject: str, body: str) -> None:
        self.messages.insert(0, {"to": to, "subject": subject, "body": body})
        print(f"\nMail to {to}: {subject}\n{body}\n", flush=True)


class DirectoryStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def write_file(self, key: str, content: bytes, content_type: str) -> None:
        path = self.root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def read_file(self, key: str) -> bytes | None:
        path = self.root_directory / key
        return path.read_bytes() if path.exists() else None
