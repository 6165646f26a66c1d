"""Sends mail over SMTP through Flask-Mail."""

import logging
import smtplib
import ssl

from flask import Flask
from flask_mail import Connection, Mail, Message

from ferrule.adapters import MailError, RecipientRefusedError

logger = logging.getLogger(__name__)

# Applies to each step. The app gives up on a request after 15 seconds.
SMTP_TIMEOUT_SECONDS = 5
DEFAULT_PORTS = {"starttls": 587, "tls": 465, "none": 25}


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout, and accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        mail = self.mail
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(mail.server, mail.port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if mail.use_ssl
            else smtplib.SMTP(mail.server, mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if mail.use_tls:
            host.starttls(context=context)
        if mail.username:
            host.login(mail.username, mail.password)
        return host


class SmtpMailSender:
    def init_app(self, app: Flask) -> None:
        app.config["MAIL_USE_TLS"] = app.config["MAIL_SECURITY"] == "starttls"
        app.config["MAIL_USE_SSL"] = app.config["MAIL_SECURITY"] == "tls"
        app.config.setdefault("MAIL_PORT", DEFAULT_PORTS[app.config["MAIL_SECURITY"]])
        self.mail = Mail(app)

    def send_mail(self, *, to: str, subject: str, body: str) -> None:
        message = Message(subject, [to], body)
        try:
            with VerifiedConnection(self.mail) as connection:
                connection.send(message)
        except smtplib.SMTPRecipientsRefused as error:
            [(reply_code, _)] = error.recipients.values()
            logger.warning("SMTP server refused a recipient with reply code %s", reply_code)
            raise (RecipientRefusedError if reply_code >= 500 else MailError) from error
        except OSError as error:
            logger.warning("SMTP delivery failed: %r", error)
            raise MailError from error
