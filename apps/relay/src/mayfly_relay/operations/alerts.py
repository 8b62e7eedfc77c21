"""Mail to the operator."""

import logging
from email.message import EmailMessage
from email.utils import formatdate

import aiosmtplib

from mayfly_relay.clock import HOUR_MS, Clock
from mayfly_relay.settings import Settings

logger = logging.getLogger(__name__)

MIN_ALERT_INTERVAL_MS = HOUR_MS
SMTP_TIMEOUT_SECONDS = 20


class AlertMailer:
    """Sends each subject at most once per `MIN_ALERT_INTERVAL_MS`, if SMTP is configured."""

    def __init__(self, settings: Settings, clock: Clock) -> None:
        self._settings = settings
        self._clock = clock
        self._next_allowed_times: dict[str, int] = {}

    async def send_alert(self, subject: str, body: str) -> None:
        settings = self._settings
        now = self._clock.get_time_ms()
        if settings.smtp_host is None or now < self._next_allowed_times.get(subject, 0):
            return

        message = EmailMessage()
        message["From"] = settings.alert_sender
        message["To"] = settings.alert_recipient
        message["Date"] = formatdate()
        message["Subject"] = f"Mayfly relay: {subject}"
        message.set_content(body)
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError):
            logger.exception("could not mail the alert %r", subject)
        else:
            self._next_allowed_times[subject] = now + MIN_ALERT_INTERVAL_MS
