"""Outgoing mail."""

import ssl
from smtplib import SMTP, SMTP_SSL, SMTPException, SMTPRecipientsRefused

from flask import current_app
from flask_mail import Connection, Message
from sqlalchemy import JSON, cast, delete

from health_summit.core.jobs import Job, TransientJobError, enqueue_after_commit
from health_summit.extensions import celery, db

SMTP_TIMEOUT_SECONDS = 15


class VerifiedConnection(Connection):
    """Adds a timeout and certificate verification, both of which Flask-Mail omits."""

    def configure_host(self) -> SMTP:
        settings = self.mail
        address = settings.server, settings.port
        host: SMTP
        if settings.use_ssl:
            context = ssl.create_default_context()
            host = SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.username and settings.password:
            host.login(settings.username, settings.password)
        return host


def send_mail_after_commit(recipient: str, subject: str, body: str) -> None:
    """Queue a plain-text mail. Line breaks in `subject` become spaces."""
    enqueue_after_commit(deliver_mail, recipient, " ".join(subject.split()), body)


def discard_queued_mail(recipient: str) -> None:
    first_argument = cast(Job.arguments_json, JSON)[0].as_string()
    db.session.execute(
        delete(Job).where(Job.task_name == deliver_mail.name, first_argument == recipient)
    )


@celery.task
def deliver_mail(recipient: str, subject: str, body: str) -> None:
    send_mail(recipient, subject, body)


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text mail now. For tasks only, since a failure raises `TransientJobError`."""
    # The text of an SMTP exception can contain the recipient's address, so it is left out.
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject=subject, recipients=[recipient], body=body))
    except SMTPRecipientsRefused as error:
        ((status, _reason),) = error.recipients.values()
        if status < 500:
            raise TransientJobError(f"SMTP status {status}") from None
        current_app.logger.warning("Recipient refused permanently: SMTP status %d.", status)
    except (SMTPException, OSError) as error:
        raise TransientJobError(type(error).__name__) from None
