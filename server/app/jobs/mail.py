from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from app.auth.reset_codes import CODE_LIFETIME_MINUTES
from app.settings import ProductionSettings

SMTP_TIMEOUT_SECONDS = 20

# The server does not know the user's language, so the mail has both of the app's.
RESET_SUBJECT = "Seu código para redefinir a senha do Darfeito"
RESET_BODY = """\
Use este código no Darfeito para criar uma nova senha:

{code}

Ele vale por {minutes} minutos e só pode ser usado uma vez.
Se você não fez o pedido, ignore este e-mail: sua senha continua a mesma.

English: enter the code above in Darfeito to set a new password. It works once,
within {minutes} minutes. If you did not ask for it, ignore this e-mail.
"""


def build_reset_message(sender: str, recipient: str, code: str) -> EmailMessage:
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = RESET_SUBJECT
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message.set_content(
        RESET_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES), cte="quoted-printable"
    )
    return message


async def mail_reset_code(settings: ProductionSettings, recipient: str, code: str) -> None:
    await aiosmtplib.send(
        build_reset_message(settings.smtp_sender, recipient, code),
        recipients=[recipient],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
