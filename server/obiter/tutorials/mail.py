"""Tells the operator the result of an upload."""

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType

from obiter.settings import SmtpSettings
from obiter.tutorials.models import TutorialUpload


def create_mailer(settings: SmtpSettings) -> FastMail:
    """Return a client for the configured SMTP server."""
    config = ConnectionConfig(
        MAIL_SERVER=settings.host,
        MAIL_PORT=settings.port,
        MAIL_STARTTLS=settings.security == "starttls",
        MAIL_SSL_TLS=settings.security == "tls",
        MAIL_USERNAME=settings.username,
        MAIL_PASSWORD=settings.password,
        MAIL_FROM=settings.sender,
        USE_CREDENTIALS=bool(settings.username),
    )
    return FastMail(config)


async def send_result_mail(
    settings: SmtpSettings | None, upload: TutorialUpload
) -> None:
    """Mail the final status of `upload`, unless SMTP is not configured."""
    if settings is None:
        return
    lines = [f"Title: {upload.title}", f"Upload: {upload.id}"]
    if upload.failure_reason:
        lines.append(f"Reason: {upload.failure_reason}")
    message = MessageSchema(
        subject=f"Obiter tutorial {upload.tutorial_id}: {upload.status}",
        recipients=[settings.recipient],
        body="\n".join(lines),
        subtype=MessageType.plain,
    )
    await create_mailer(settings).send_message(message)
