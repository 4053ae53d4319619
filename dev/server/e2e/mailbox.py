from email import message_from_bytes, policy
from email.message import EmailMessage

from fastapi import APIRouter

from dev.server.settings import DevSettings

router = APIRouter()


def get_body_text(message: EmailMessage, subtype: str) -> str:
    body = message.get_body(preferencelist=(subtype,))
    return str(body.get_content()) if body else ""


@router.get("/e2e/mail")
def list_sent_mail(recipient: str) -> list[dict[str, str]]:
    """Return the messages to `recipient` that the worker saved in MAIL_DIRECTORY, oldest first."""
    mail_directory = DevSettings().mail_directory
    paths = sorted(mail_directory.glob("*.eml"), key=lambda path: path.stat().st_mtime_ns)
    messages = (message_from_bytes(path.read_bytes(), policy=policy.default) for path in paths)
    return [
        {
            "subject": message["Subject"],
            "text": get_body_text(message, "plain"),
            "html": get_body_text(message, "html"),
        }
        for message in messages
        if recipient in {address.addr_spec for address in message["To"].addresses}
    ]
