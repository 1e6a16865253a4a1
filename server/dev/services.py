"""The stand-ins of the development server, which needs neither Redis nor SMTP."""

from functools import partial

from limits.aio.storage import MemoryStorage
from pydantic import SecretStr

from app.auth.reset_codes import send_reset_code
from app.database import create_database_engine
from app.services import Services
from app.settings import ApiSettings, RateLimit

# Browser flows register many accounts from one address.
DEV_RATE_LIMIT = "1000/minute"


class DevSettings(ApiSettings):
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    api_log_level: str = "info"
    database_url: str = "postgresql:///darfeito_dev"
    jwt_secret: SecretStr = SecretStr("development-only-secret-with-no-production-use")
    address_rate_limit: RateLimit = DEV_RATE_LIMIT
    login_rate_limit: RateLimit = DEV_RATE_LIMIT
    reset_rate_limit: RateLimit = DEV_RATE_LIMIT


async def print_reset_code(email: str, code: str) -> None:
    print(f"Password reset code for {email}: {code}", flush=True)


def create_dev_services(settings: DevSettings) -> Services:
    engine = create_database_engine(settings)
    return Services(
        settings=settings,
        engine=engine,
        rate_limit_storage=MemoryStorage(),
        enqueue_reset_mail=partial(send_reset_code, engine, settings.jwt_secret, print_reset_code),
    )
