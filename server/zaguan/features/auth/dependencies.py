from fastapi import Depends

from zaguan.core.address_throttle import AddressThrottle

AUTH_REQUESTS_PER_MINUTE = 60

# One budget per address for sign-in, password reset and account activation.
AUTH_THROTTLE = Depends(AddressThrottle("auth", AUTH_REQUESTS_PER_MINUTE))
