import ssl
from dataclasses import replace
from uuid import UUID

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from tests.support.smtp_server import HOST, find_free_port, run_smtp_server
from zaguan.adapters import mailer as mailer_module
from zaguan.adapters.mailer import Mail, MailDeliveryError, SmtpMailer

MAIL = Mail(
    id=UUID(int=1),
    recipient="ana@example.com",
    subject="Tu código de Zaguán",
    text_body="Contraseña",
    html_body="<p>Contraseña</p>",
)


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def server_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(HOST).configure_cert(context)
    return context


@pytest.fixture
def client_context(certificate_authority):
    context = ssl.create_default_context()
    certificate_authority.configure_trust(context)
    return context


def create_mailer(smtp_url, tls_context=None):
    return SmtpMailer(
        smtp_url=smtp_url, mail_from="Zaguán <avisos@example.com>", tls_context=tls_context
    )


async def test_message_has_text_and_html_with_accents(port):
    with run_smtp_server(port) as inbox:
        await create_mailer(f"smtp://{HOST}:{port}").send(MAIL)

    [message] = inbox.messages
    assert message["Subject"] == "Tu código de Zaguán"
    assert message.get_body(["plain"]).get_content().strip() == "Contraseña"
    assert message.get_body(["html"]).get_content().strip() == "<p>Contraseña</p>"


async def test_line_break_in_subject_adds_no_header(port):
    mail = replace(MAIL, subject="Hola\r\nBcc: otro@example.com")

    with run_smtp_server(port) as inbox:
        await create_mailer(f"smtp://{HOST}:{port}").send(mail)

    assert inbox.messages[0]["Subject"] == "Hola Bcc: otro@example.com"


async def test_smtp_url_upgrades_with_starttls(port, server_context, client_context):
    with run_smtp_server(port, tls_context=server_context) as inbox:
        await create_mailer(f"smtp://{HOST}:{port}", client_context).send(MAIL)

    assert inbox.used_tls


async def test_smtps_url_uses_implicit_tls(port, server_context, client_context):
    with run_smtp_server(port, ssl_context=server_context) as inbox:
        await create_mailer(f"smtps://{HOST}:{port}", client_context).send(MAIL)

    assert inbox.used_tls


async def test_untrusted_certificate_is_refused(port, server_context):
    with run_smtp_server(port, tls_context=server_context), pytest.raises(MailDeliveryError):
        await create_mailer(f"smtp://{HOST}:{port}").send(MAIL)


async def test_remote_server_without_starttls_is_refused(port, monkeypatch):
    monkeypatch.setattr(mailer_module, "LOOPBACK_HOSTS", set())

    with run_smtp_server(port), pytest.raises(MailDeliveryError):
        await create_mailer(f"smtp://{HOST}:{port}").send(MAIL)


async def test_credentials_are_percent_decoded(port, server_context, client_context):
    logins = []

    def record_login(server, session, envelope, mechanism, credentials):
        logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)

    with run_smtp_server(port, tls_context=server_context, authenticator=record_login):
        smtp_url = f"smtp://avisos%40example.com:a%2Fb@{HOST}:{port}"
        await create_mailer(smtp_url, client_context).send(MAIL)

    assert logins == [(b"avisos@example.com", b"a/b")]


async def test_unreachable_server_raises_delivery_error(port):
    with pytest.raises(MailDeliveryError, match="SMTPConnectError"):
        await create_mailer(f"smtp://{HOST}:{port}").send(MAIL)


@pytest.mark.parametrize("smtp_url", ["", "localhost:25", "http://localhost", "smtp://"])
def test_malformed_smtp_url_is_rejected(smtp_url):
    with pytest.raises(ValueError, match="SMTP_URL"):
        create_mailer(smtp_url)


def test_mail_from_without_address_is_rejected():
    with pytest.raises(ValueError, match="MAIL_FROM"):
        SmtpMailer(smtp_url=f"smtp://{HOST}", mail_from="Zaguán")
