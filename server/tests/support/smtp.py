from contextlib import contextmanager
from email import message_from_bytes

from aiosmtpd.controller import Controller

from dev.stack import LOOPBACK_HOST, START_TIMEOUT_SECONDS
from tests.support.polling import wait_until


class SmtpServer:
    """A restartable SMTP server that records each mail's subject by recipient."""

    def __init__(self, port, **options):
        self.port = port
        self.options = options
        self.subjects_by_recipient = {}

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception_info):
        self.controller.stop()

    def start(self):
        self.controller = Controller(
            self, LOOPBACK_HOST, self.port, ready_timeout=START_TIMEOUT_SECONDS, **self.options
        )
        self.controller.start()

    @contextmanager
    def simulate_outage(self):
        self.controller.stop()
        try:
            yield
        finally:
            self.start()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook)
        subject = message_from_bytes(envelope.content)["Subject"]
        self.subjects_by_recipient.setdefault(envelope.rcpt_tos[0], []).append(subject)
        return "250 OK"

    def wait_for_code(self, email):
        """Return the last sign-in code sent to `email`, and clear that mailbox."""
        return wait_until(lambda: self.subjects_by_recipient.pop(email, None))[-1][:6]
