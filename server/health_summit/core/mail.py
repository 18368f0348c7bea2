"""Outgoing mail."""

from smtplib import SMTPException, SMTPRecipientsRefused

from celery.exceptions import SoftTimeLimitExceeded
from flask import current_app
from flask_mail import Message

from health_summit.core.jobs import enqueue_after_commit
from health_summit.extensions import celery, mail


class MailDeliveryError(Exception):
    """Replaces an SMTP exception, whose text can contain the recipient's address."""


def send_mail_after_commit(recipient: str, subject: str, body: str) -> None:
    """Queue a plain-text mail. Line breaks in `subject` become spaces."""
    enqueue_after_commit(deliver_mail, recipient, " ".join(subject.split()), body)


@celery.task(
    autoretry_for=(MailDeliveryError,),
    retry_backoff=True,
    retry_backoff_max=30,
    max_retries=240,
    soft_time_limit=30,
    acks_late=True,
)
def deliver_mail(recipient: str, subject: str, body: str) -> None:
    try:
        mail.send(Message(subject=subject, recipients=[recipient], body=body))
    except SMTPRecipientsRefused as error:
        ((status, _reason),) = error.recipients.values()
        if status < 500:
            raise MailDeliveryError(f"SMTP status {status}") from None
        current_app.logger.warning("Recipient refused permanently: SMTP status %d.", status)
    except (SMTPException, OSError, SoftTimeLimitExceeded) as error:
        raise MailDeliveryError(type(error).__name__) from None
