import socket
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from flask import Flask

import ferrule.mail
from dev.processes import LOOPBACK
from ferrule.adapters import MailError, RecipientRefusedError
from ferrule.mail import SmtpMailSender
from tests.production.smtp_server import run_smtp_server

# aiosmtpd's option for each value of MAIL_SECURITY.
TLS_OPTIONS = {"starttls": "tls_context", "tls": "ssl_context"}


@pytest.fixture
def trusted_authority(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


def run_tls_server(security, certificate, **options):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    return run_smtp_server(**{TLS_OPTIONS[security]: context}, **options)


def send_mail(port, security="none", to="sam@example.com", **settings):
    app = Flask(__name__)
    app.config.update(
        {
            "MAIL_SERVER": LOOPBACK,
            "MAIL_PORT": port,
            "MAIL_SECURITY": security,
            "MAIL_DEFAULT_SENDER": "Orders <orders@example.com>",
            **settings,
        }
    )
    sender = SmtpMailSender()
    sender.init_app(app)
    with app.app_context():
        sender.send_mail(to=to, subject="Order ready", body="2 × 2.5 mm²: £68.40")


@pytest.mark.parametrize("security", TLS_OPTIONS)
def test_mail_is_delivered_to_a_verified_server(trusted_authority, security):
    with run_tls_server(security, trusted_authority.issue_cert(LOOPBACK)) as server:
        send_mail(server.port, security)

    assert server.handler.messages[0].get_content().strip() == "2 × 2.5 mm²: £68.40"


@pytest.mark.parametrize("security", TLS_OPTIONS)
def test_untrusted_certificate_is_refused(security):
    certificate = trustme.CA().issue_cert(LOOPBACK)

    with run_tls_server(security, certificate) as server, pytest.raises(MailError) as error:
        send_mail(server.port, security)

    assert isinstance(error.value.__cause__, ssl.SSLCertVerificationError)


def test_certificate_for_another_host_is_refused(trusted_authority):
    certificate = trusted_authority.issue_cert("mail.example.com")

    with run_tls_server("starttls", certificate) as server, pytest.raises(MailError):
        send_mail(server.port, "starttls")


def test_server_without_starttls_gets_no_mail():
    with run_smtp_server() as server, pytest.raises(MailError):
        send_mail(server.port, "starttls")


def test_sender_logs_in(trusted_authority):
    logins = []

    def record_login(server, session, envelope, mechanism, credentials):
        logins.append(tuple(credentials))
        return AuthResult(success=True)

    certificate = trusted_authority.issue_cert(LOOPBACK)
    with run_tls_server("starttls", certificate, authenticator=record_login) as server:
        send_mail(server.port, "starttls", MAIL_USERNAME="ferrule", MAIL_PASSWORD="secret")

    assert logins == [(b"ferrule", b"secret")]


def test_silent_server_times_out(monkeypatch):
    monkeypatch.setattr(ferrule.mail, "SMTP_TIMEOUT_SECONDS", 0.1)

    with socket.create_server((LOOPBACK, 0)) as listener, pytest.raises(MailError):
        send_mail(listener.getsockname()[1])


@pytest.mark.parametrize(
    ("to", "expected_error"),
    [("sam@refused.example", RecipientRefusedError), ("sam@full.example", MailError)],
)
def test_only_a_5xx_reply_refuses_a_recipient_for_good(to, expected_error):
    with run_smtp_server() as server, pytest.raises(MailError) as error:
        send_mail(server.port, to=to)

    assert error.type is expected_error


@pytest.mark.parametrize(("security", "expected_port"), [("starttls", 587), ("tls", 465)])
def test_default_port_follows_the_security_setting(security, expected_port):
    app = Flask(__name__)
    app.config["MAIL_SECURITY"] = security
    sender = SmtpMailSender()

    sender.init_app(app)

    assert sender.mail.port == expected_port
