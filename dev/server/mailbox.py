"""Prints, as JSON and oldest first, the messages in MAIL_DIRECTORY addressed to one recipient."""

import json
import os
import sys
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path


def get_body_text(message: EmailMessage, subtype: str) -> str:
    body = message.get_body(preferencelist=(subtype,))
    return str(body.get_content()) if body else ""


def read_messages(mail_directory: Path, recipient: str) -> list[dict[str, str]]:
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


if __name__ == "__main__":
    print(json.dumps(read_messages(Path(os.environ["MAIL_DIRECTORY"]), sys.argv[1])))
