"""Configuration, read from the environment. A setting without a default is required."""

from typing import Annotated, Literal

from limits import parse_many
from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_JWT_SECRET_LENGTH = 32


def validate_rate_limit(rate_limit: str) -> str:
    parse_many(rate_limit)
    return rate_limit


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class ApiSettings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=MIN_JWT_SECRET_LENGTH)
    address_rate_limit: RateLimit = "30/minute"
    login_rate_limit: RateLimit = "10/15 minutes"
    reset_rate_limit: RateLimit = "3/15 minutes;10/day"


class ProductionSettings(ApiSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "darfeito:"
    smtp_host: str = Field(min_length=1)
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = Field(min_length=1)
