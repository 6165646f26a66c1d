"""Child processes on loopback, for the deployment tests and the fault run."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Self

import psutil

SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(predicate: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Condition not met in {timeout_seconds} seconds")
        time.sleep(0.05)


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK, port)) == 0


class ManagedProcess:
    """A server that can be stopped and started again. Its output goes to `log_path`."""

    def __init__(
        self,
        command: Sequence[object],
        *,
        log_path: Path,
        environment: Mapping[str, str] | None = None,
        port: int = 0,
    ) -> None:
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.environment = {**os.environ, **(environment or {})}
        self.port = port

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.stop()

    def start(self) -> None:
        with self.log_path.open("a") as log_file:
            self.process = psutil.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def wait_for_port(self) -> None:
        wait_until(lambda: is_listening(self.port) or self.has_exited())
        if self.has_exited():
            raise RuntimeError(f"{self.command} exited:\n{self.read_log()}")

    def has_exited(self) -> bool:
        return self.process.poll() is not None

    def stop(self) -> None:
        if self.has_exited():
            return
        for process in [self.process, *self.process.children(recursive=True)]:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self.process.wait()

    def read_log(self) -> str:
        return self.log_path.read_text()


def build_gunicorn(
    arguments: Sequence[str], *, log_path: Path, environment: Mapping[str, str]
) -> ManagedProcess:
    """Use gunicorn.conf.py, on a free port."""
    port = find_free_port()
    command = [sys.executable, "-m", "gunicorn", f"--bind={LOOPBACK}:{port}", *arguments]
    return ManagedProcess(command, log_path=log_path, environment=environment, port=port)
