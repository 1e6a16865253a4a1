"""Field types shared by the record schemas."""

import re
from datetime import date
from typing import Annotated

from pydantic import BeforeValidator, Field

MAX_CENTAVOS = 10**11
MAX_COUNT = 10**9
MAX_NAME_LENGTH = 200

# The years 1900 to 2199. The app lists every month from the first trade on.
MONTH_PATTERN = "(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])"
ISO_DATE_PATTERN = re.compile(MONTH_PATTERN + "-[0-9]{2}")


def parse_date(value: object) -> date:
    if not isinstance(value, str) or not ISO_DATE_PATTERN.fullmatch(value):
        raise ValueError("expected a YYYY-MM-DD date in the years 1900 to 2199")
    return date.fromisoformat(value)


IsoDate = Annotated[date, BeforeValidator(parse_date)]
MonthId = Annotated[str, Field(pattern=f"^{MONTH_PATTERN}$")]

# Lowercase only: PostgreSQL returns that form, and a client compares ids as strings.
RecordId = Annotated[str, Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
Ticker = Annotated[str, Field(pattern=r"^[A-Z0-9]{4,12}$")]
BrokerId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
Cpf = Annotated[str, Field(pattern=r"^[0-9]{11}$")]
Cnpj = Annotated[str, Field(pattern=r"^[A-Z0-9]{12}[0-9]{2}$")]
RevenueCode = Annotated[str, Field(pattern=r"^[0-9]{4}$")]

Centavos = Annotated[int, Field(ge=0, le=MAX_CENTAVOS)]
Quantity = Annotated[int, Field(ge=1, le=MAX_COUNT)]
Count = Annotated[int, Field(ge=0, le=MAX_COUNT)]
DecimalString = Annotated[str, Field(pattern=r"^[0-9]{1,12}(\.[0-9]{1,18})?$")]

# PostgreSQL cannot store NUL in text.
Text = Annotated[str, Field(pattern=r"^[^\x00]*$")]
Name = Annotated[Text, Field(max_length=MAX_NAME_LENGTH)]
PortfolioName = Annotated[Text, Field(min_length=1, max_length=40)]
NoteNumber = Annotated[Text, Field(max_length=64)]
Phone = Annotated[Text, Field(max_length=32)]
TradingNames = Annotated[list[Name], Field(max_length=100)]
