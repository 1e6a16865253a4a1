"""A local SMTP server that keeps the messages it receives."""

import re
from collections import defaultdict
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.processes import TIMEOUT_SECONDS, find_free_port, wait_until


class Mailbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages_by_recipient = defaultdict(list)
        self.recipients_to_defer_once = set()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        [recipient] = envelope.rcpt_tos
        if recipient in self.recipients_to_defer_once:
            self.recipients_to_defer_once.remove(recipient)
            return "451 Try again later"
        message = message_from_bytes(envelope.content, policy=policy.default)
        self.messages_by_recipient[recipient].append(message)
        return "250 OK"

    def wait_for_code(self, recipient):
        message = wait_until(lambda: self.messages_by_recipient[recipient]).pop(0)
        return re.search(r"\b\d{6}\b", message.get_content()).group()


@contextmanager
def run_smtp_server():
    mailbox = Mailbox()
    controller = Controller(mailbox, "127.0.0.1", mailbox.port, ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    yield mailbox
    controller.stop()
