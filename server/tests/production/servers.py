"""Private servers and processes on loopback, for tests of the production entry points."""

import os
import socket
import subprocess
import time
from contextlib import contextmanager
from email import message_from_bytes, policy
from pathlib import Path

import psutil
from aiosmtpd.controller import Controller

SERVER_DIRECTORY = Path(__file__).parents[2]
LOOPBACK = "127.0.0.1"


def find_free_port():
    with socket.create_server((LOOPBACK, 0)) as listener:
        return listener.getsockname()[1]


def wait_until(predicate, timeout_seconds=60):
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"Condition not met in {timeout_seconds} seconds"
        time.sleep(0.05)
    return result


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK, port)) == 0


class ManagedProcess:
    """A child process that a test can stop and start again. Its output goes to `log_path`."""

    def __init__(self, command, *, log_path, environment=None, port=None):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.environment = {**os.environ, **(environment or {})}
        self.port = port

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()

    def start(self):
        with self.log_path.open("a") as log_file:
            self.process = psutil.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def wait_for_port(self):
        wait_until(lambda: is_listening(self.port) or self.process.poll() is not None)
        assert self.process.poll() is None, self.read_log()

    def stop(self):
        if self.process.poll() is None:
            for process in [self.process, *self.process.children(recursive=True)]:
                process.kill()
            self.process.wait()

    def read_log(self):
        return self.log_path.read_text()


class Mailbox:
    """An aiosmtpd handler. It refuses recipients at refused.example and full.example."""

    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address.endswith("@refused.example"):
            return "550 No such user"
        if address.endswith("@full.example"):
            return "452 Mailbox full"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_subjects(self):
        return [message["Subject"] for message in self.messages]


@contextmanager
def run_smtp_server(**options):
    controller = Controller(Mailbox(), hostname=LOOPBACK, port=find_free_port(), **options)
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
