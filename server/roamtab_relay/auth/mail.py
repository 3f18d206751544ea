"""The messages of a password reset, and their delivery over SMTP."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib
import structlog

from roamtab_relay.settings import Settings

logger = structlog.get_logger(__name__)

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str


def compose_reset_mail(recipient: str, code: str, lifetime_minutes: int) -> Mail:
    return Mail(
        recipient,
        subject="Your Roamtab reset code",
        text=(
            f"Your code is {code}\n\n"
            "Enter it in the Roamtab app to choose a new password.\n"
            f"It works once and expires in {lifetime_minutes} minutes.\n\n"
            "If you did not ask for it, ignore this message: your password stays the same.\n"
        ),
    )


def compose_apple_account_mail(recipient: str) -> Mail:
    return Mail(
        recipient,
        subject="Signing in to Roamtab",
        text=(
            "Your Roamtab account has no password, because you created it with Apple.\n\n"
            "On your phone, choose Sign in with Apple.\n"
            "On a computer, run roamtab login and enter its code in the app.\n"
        ),
    )


def compose_reset_paused_mail(recipient: str) -> Mail:
    return Mail(
        recipient,
        subject="Your Roamtab password reset is paused",
        text=(
            "Too many wrong reset codes were entered for your Roamtab account.\n\n"
            "Your password has not changed. You can ask for a new code in 24 hours.\n"
        ),
    )


async def send_mail(settings: Settings, mail: Mail) -> None:
    """Logs a failure instead of raising it, because the response has already been sent."""
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(settings.smtp_sender)[1].split("@")[-1])
    message.set_content(mail.text)
    try:
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.error("mail_failed", error_type=type(error).__name__)
