import math
import time

from fastapi import Request
from limits import parse_many
from limits.aio.strategies import FixedWindowRateLimiter

from app.errors import ApiError
from app.services import InjectedServices, Services


async def enforce_rate_limit(services: Services, rate_limit: str, *key: str) -> None:
    """Count one request under `key`, and raise `rate_limited` once it exceeds `rate_limit`."""
    limiter = FixedWindowRateLimiter(services.rate_limit_storage)
    for limit in parse_many(rate_limit):
        if not await limiter.hit(limit, *key):
            window = await limiter.get_window_stats(limit, *key)
            retry_seconds = max(1, math.ceil(window.reset_time - time.time()))
            raise ApiError(
                "rate_limited",
                f"The rate limit of {limit} was exceeded.",
                {"Retry-After": str(retry_seconds)},
            )


async def clear_rate_limit(services: Services, rate_limit: str, *key: str) -> None:
    limiter = FixedWindowRateLimiter(services.rate_limit_storage)
    for limit in parse_many(rate_limit):
        await limiter.clear(limit, *key)


async def enforce_address_rate_limit(request: Request, services: InjectedServices) -> None:
    address = request.client.host if request.client else "unknown"
    await enforce_rate_limit(services, services.settings.address_rate_limit, "address", address)
