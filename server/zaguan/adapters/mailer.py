"""Outgoing e-mail: the `Mailer` protocol and its SMTP implementation."""

import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit
from uuid import UUID

import aiosmtplib

SMTP_TIMEOUT_SECONDS = 20
DEFAULT_PORTS = {"smtp": 587, "smtps": 465}
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


@dataclass(frozen=True)
class Mail:
    id: UUID
    recipient: str
    subject: str
    text_body: str
    html_body: str


class MailDeliveryError(Exception):
    """The message was not accepted. The error text holds no address and no message content."""


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None:
        """Deliver `mail`, or raise `MailDeliveryError`."""


class SmtpMailer:
    """Sends through `smtp://` (STARTTLS) or `smtps://` (implicit TLS), verifying the certificate.

    Only a relay on the loopback interface may be used without TLS.
    """

    def __init__(
        self, *, smtp_url: str, mail_from: str, tls_context: ssl.SSLContext | None = None
    ) -> None:
        self._url = urlsplit(smtp_url)
        if self._url.scheme not in DEFAULT_PORTS or not self._url.hostname:
            raise ValueError("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
        if not _get_sender_domain(mail_from):
            raise ValueError(f"MAIL_FROM must contain an e-mail address, got {mail_from!r}")
        self._port = self._url.port or DEFAULT_PORTS[self._url.scheme]
        self._mail_from = mail_from
        self._tls_context = tls_context

    async def send(self, mail: Mail) -> None:
        uses_implicit_tls = self._url.scheme == "smtps"
        requires_starttls = not uses_implicit_tls and self._url.hostname not in LOOPBACK_HOSTS
        try:
            await aiosmtplib.send(
                build_message(mail, self._mail_from),
                hostname=self._url.hostname,
                port=self._port,
                username=self._url.username and unquote(self._url.username),
                password=self._url.password and unquote(self._url.password),
                use_tls=uses_implicit_tls,
                # None upgrades the connection when the server offers STARTTLS.
                start_tls=requires_starttls or None,
                tls_context=self._tls_context,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            # The server's reply can quote the recipient, so only the error's type is kept.
            raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from error


def build_message(mail: Mail, mail_from: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = mail_from
    message["To"] = mail.recipient
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = formatdate(usegmt=True)
    # A retry repeats the identifier, which lets the receiving mailbox drop the duplicate.
    message["Message-ID"] = f"<{mail.id}@{_get_sender_domain(mail_from)}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text_body)
    message.add_alternative(mail.html_body, subtype="html")
    return message


def _get_sender_domain(mail_from: str) -> str:
    return parseaddr(mail_from)[1].partition("@")[2]
