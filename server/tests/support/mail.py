"""A real SMTP server on loopback that keeps what it receives."""

import asyncio
import re
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

from tests.support.waiting import wait_until


class Mailbox:
    def __init__(self):
        self.relay_settings = {}
        self.messages = []

    @property
    def relay_variables(self):
        """`relay_settings` as environment variables."""
        return {name.upper(): str(value) for name, value in self.relay_settings.items()}

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.SMTPUTF8))
        return "250 OK"

    async def take_text(self, recipient):
        """Waits for the next message to `recipient`, and returns its body."""
        message = await wait_until(
            lambda: next((item for item in self.messages if item["To"] == recipient), None)
        )
        self.messages.remove(message)
        return message.get_content()

    async def take_code(self, recipient):
        return re.search(r"\b\d{6}\b", await self.take_text(recipient))[0]


@asynccontextmanager
async def run_mail_server(**options):
    mailbox = Mailbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost", enable_SMTPUTF8=True, **options), "127.0.0.1", 0
    )
    port = server.sockets[0].getsockname()[1]
    mailbox.relay_settings = {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_security": "none"}
    async with server:
        yield mailbox
