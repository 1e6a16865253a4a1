from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from app.schema import ApiModel, Timestamp

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

# The syntax of an HTML e-mail input, which the app's forms also apply.
DOMAIN_LABEL_PATTERN = r"[a-zA-Z0-9]([a-zA-Z0-9-]{0,61}[a-zA-Z0-9])?"
EMAIL_PATTERN = (
    rf"^[a-zA-Z0-9.!#$%&'*+/=?^_`{{|}}~-]+@{DOMAIN_LABEL_PATTERN}(\.{DOMAIN_LABEL_PATTERN})*$"
)

Email = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_lower=True, max_length=MAX_EMAIL_LENGTH, pattern=EMAIL_PATTERN
    ),
]
Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]


class Registration(ApiModel):
    email: Email
    password: NewPassword


class Credentials(ApiModel):
    email: Email
    password: Password


class ResetRequest(ApiModel):
    email: Email


class ResetConfirmation(ApiModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, max_length=32)]
    password: NewPassword


class User(ApiModel):
    id: UUID
    email: str
    created_at: Timestamp


class SessionGrant(ApiModel):
    token: str
    user: User
    data_generation: int
