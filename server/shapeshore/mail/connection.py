import smtplib
import ssl

from flask_mail import Connection

TIMEOUT_SECONDS = 15


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any TLS certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings, context = self.mail, ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(
                settings.server, settings.port, timeout=TIMEOUT_SECONDS, context=context
            )
            if settings.use_ssl
            else smtplib.SMTP(settings.server, settings.port, timeout=TIMEOUT_SECONDS)
        )
        if settings.use_tls:
            host.starttls(context=context)
        if settings.username:
            host.login(settings.username, settings.password)
        return host
