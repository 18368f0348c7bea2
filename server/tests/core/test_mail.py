import ssl
import subprocess

import pytest

from dev.stack import LOOPBACK_HOST, find_free_port
from health_summit.core.jobs import TransientJobError
from health_summit.core.mail import send_mail
from tests.support.smtp import SmtpServer


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for the loopback address, beside its `key.pem`."""
    command = "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
    subject = f"-subj /CN=smtp -addext subjectAltName=IP:{LOOPBACK_HOST}"
    subprocess.run(f"{command} {subject}".split(), cwd=tmp_path, capture_output=True, check=True)
    return tmp_path / "certificate.pem"


@pytest.fixture(params=["starttls", "tls"])
def smtp_server(request, app, monkeypatch, certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    uses_starttls = request.param == "starttls"
    settings = {
        "suppress": False,
        "server": LOOPBACK_HOST,
        "port": find_free_port(),
        "use_tls": uses_starttls,
        "use_ssl": not uses_starttls,
    }
    for name, value in settings.items():
        monkeypatch.setattr(app.extensions["mail"], name, value)
    options = {"tls_context": context} if uses_starttls else {"ssl_context": context}
    with SmtpServer(settings["port"], **options) as server:
        yield server


def test_mail_is_sent_to_a_trusted_server(smtp_server, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_mail("maya@example.org", "Welcome", "Hello")

    assert smtp_server.subjects_by_recipient == {"maya@example.org": ["Welcome"]}


@pytest.mark.usefixtures("smtp_server")
def test_untrusted_certificate_is_refused():
    with pytest.raises(TransientJobError, match="SSLCertVerificationError"):
        send_mail("maya@example.org", "Welcome", "Hello")
