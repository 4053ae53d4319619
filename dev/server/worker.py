"""The background worker, with mail written to MAIL_DIRECTORY instead of sent."""

from dataclasses import dataclass

from dev.server.settings import DevSettings
from zaguan.adapters.mailer import Mail, build_message
from zaguan.worker import run_worker


@dataclass(frozen=True)
class FileMailer:
    settings: DevSettings

    async def send(self, mail: Mail) -> None:
        path = self.settings.mail_directory / f"{mail.id}.eml"
        path.parent.mkdir(parents=True, exist_ok=True)
        # Renamed into place, so that a reader never sees half a message.
        partial_path = path.with_suffix(".partial")
        partial_path.write_bytes(build_message(mail, self.settings.mail_from).as_bytes())
        partial_path.replace(path)
        print(f"Mail to {mail.recipient}, saved as {path}\n\n{mail.text_body}\n", flush=True)


if __name__ == "__main__":
    settings = DevSettings()
    run_worker(settings, FileMailer(settings))
