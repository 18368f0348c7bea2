"""Prints mail to the console instead of sending it."""

import click
from flask import Flask
from flask_mail import Message, email_dispatched

sent_messages: list[Message] = []


def install_console_mailer() -> None:
    email_dispatched.connect(print_message)


def print_message(_app: Flask, message: Message) -> None:
    sent_messages.append(message)
    click.echo(f"Mail to {message.recipients[0]}: {message.subject}")


def list_messages(email: str | None) -> list[Message]:
    """Return the mail sent to `email`, or all mail, oldest first."""
    return [
        message
        for message in sent_messages
        if email is None or email.strip().lower() in message.recipients
    ]
