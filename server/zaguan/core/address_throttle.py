"""A per-address rate limit for the routes that need no sign-in."""

import asyncio
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address

from fastapi import Request

from zaguan.core.dependencies import DatabaseSession
from zaguan.core.errors import TooManyRequestsError
from zaguan.core.throttling import RateLimit, record_attempt

ONE_MINUTE = timedelta(minutes=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class AddressThrottle:
    """A dependency: `APIRouter(dependencies=[Depends(AddressThrottle("name", 60))])`."""

    def __init__(self, name: str, requests_per_minute: int) -> None:
        self.limit = RateLimit(
            name=name,
            max_attempts=requests_per_minute,
            window=ONE_MINUTE,
            block_duration=ONE_MINUTE,
        )
        # A flood waits here, holding one pooled connection instead of all of them.
        self._connection_lock = asyncio.Lock()

    async def __call__(self, request: Request, session: DatabaseSession) -> None:
        network = get_subscriber_network(request.client.host if request.client else "")
        async with self._connection_lock:
            try:
                await record_attempt(session, self.limit, network)
            except TooManyRequestsError:
                await session.rollback()
                raise
            await session.commit()


def get_subscriber_network(host: str) -> str:
    """Return the IPv4 address, or the IPv6 network within which a subscriber picks any address."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return host
