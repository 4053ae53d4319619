"""ICE servers, with credentials in the form that coturn's `use-auth-secret` verifies."""

import hmac
from base64 import b64encode
from datetime import datetime
from uuid import UUID

from zaguan.core.settings import Settings
from zaguan.features.calls.schemas import IceServer


def build_ice_servers(
    settings: Settings, *, meeting_id: UUID, expires_at: datetime
) -> list[IceServer]:
    urls = settings.ice_server_urls.replace(",", " ").split()
    if not urls:
        return []
    if settings.turn_secret is None:
        return [IceServer(urls=urls)]

    # One username per meeting, so that coturn's `user-quota` limits what a join URL can allocate.
    username = f"{int(expires_at.timestamp())}:{meeting_id}"
    secret = settings.turn_secret.get_secret_value()
    digest = hmac.digest(secret.encode(), username.encode(), "sha1")
    return [IceServer(urls=urls, username=username, credential=b64encode(digest).decode())]
