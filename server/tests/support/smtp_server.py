"""A real SMTP server on the loopback interface."""

import asyncio
import email
import email.policy
import socket
import threading
from contextlib import contextmanager

from aiosmtpd.controller import Controller

HOST = "127.0.0.1"


def find_free_port():
    with socket.socket() as probe:
        probe.bind((HOST, 0))
        return probe.getsockname()[1]


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.used_tls = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd hook)
        self.used_tls = server.transport.get_extra_info("ssl_object") is not None
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


class StalledHandler:
    """Receives a message and never acknowledges it."""

    def __init__(self):
        self.received = threading.Event()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd hook)
        self.received.set()
        await asyncio.Event().wait()


@contextmanager
def run_smtp_server(port, handler=None, **options):
    controller = Controller(handler or RecordingHandler(), hostname=HOST, port=port, **options)
    controller.start()
    try:
        yield controller.handler
    finally:
        controller.stop()
