from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.processes import LOOPBACK, find_free_port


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
