"""One table per record type. No foreign key links records, since they arrive in any order."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import (
    BigInteger,
    Boolean,
    Column,
    Date,
    DateTime,
    ForeignKey,
    Index,
    Integer,
    Table,
    Text,
    Uuid,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.types import TypeEngine

from app.account.tables import users
from app.database import metadata


def define_record_table(name: str, id_type: TypeEngine[Any], *columns: Column[Any]) -> Table:
    return Table(
        name,
        metadata,
        Column("user_id", ForeignKey(users.c.id, ondelete="CASCADE"), primary_key=True),
        Column("id", id_type, primary_key=True),
        Column("synced_at", DateTime(timezone=True), nullable=False),
        Column("updated_at", DateTime(timezone=True), nullable=False),
        Column("deleted", Boolean(), nullable=False),
        *columns,
        Index(None, "user_id", "synced_at"),
    )


TABLE_BY_RECORD_TYPE: Mapping[str, Table] = {
    "portfolio": define_record_table(
        "portfolios",
        Uuid(),
        Column("name", Text(), nullable=False),
        Column("is_default", Boolean(), nullable=False),
        Column("created_at", DateTime(timezone=True), nullable=False),
    ),
    "watch": define_record_table(
        "watches",
        Uuid(),
        Column("portfolio_id", Uuid(), nullable=False),
        Column("ticker", Text(), nullable=False),
        Column("last_price", BigInteger()),
        Column("last_price_at", DateTime(timezone=True)),
    ),
    "note": define_record_table(
        "notes",
        Uuid(),
        Column("broker_id", Text(), nullable=False),
        Column("broker_name", Text(), nullable=False),
        Column("note_number", Text()),
        Column("trade_date", Date(), nullable=False),
        Column("settlement_date", Date()),
        Column("fees", BigInteger(), nullable=False),
        Column("withheld_tax", BigInteger(), nullable=False),
        Column("day_trade_withheld_tax", BigInteger(), nullable=False),
        Column("import_id", Uuid(), nullable=False),
        Column("imported_at", DateTime(timezone=True), nullable=False),
    ),
    "trade": define_record_table(
        "trades",
        Uuid(),
        Column("portfolio_id", Uuid(), nullable=False),
        Column("source", Text(), nullable=False),
        Column("note_id", Uuid()),
        Column("import_id", Uuid()),
        Column("replaced_by_note_id", Uuid()),
        Column("broker_id", Text()),
        Column("date", Date(), nullable=False),
        Column("sequence", Integer(), nullable=False),
        Column("ticker", Text(), nullable=False),
        Column("trade_type", Text(), nullable=False),
        Column("side", Text(), nullable=False),
        Column("quantity", Integer(), nullable=False),
        Column("unit_price", BigInteger(), nullable=False),
        Column("amount", BigInteger(), nullable=False),
        Column("fees", BigInteger(), nullable=False),
        Column("expiry_date", Date()),
        Column("exercised_ticker", Text()),
        Column("is_marked_day_trade", Boolean(), nullable=False),
    ),
    "taxMonth": define_record_table(
        "tax_months",
        Text(),
        Column("withheld_tax", BigInteger()),
        Column("day_trade_withheld_tax", BigInteger()),
    ),
    "payment": define_record_table(
        "payments",
        Uuid(),
        Column("tax_month_id", Text(), nullable=False),
        Column("paid_at", Date(), nullable=False),
        Column("principal", BigInteger(), nullable=False),
        Column("fine", BigInteger(), nullable=False),
        Column("interest", BigInteger(), nullable=False),
    ),
    "darf": define_record_table(
        "darfs",
        Uuid(),
        Column("tax_month_id", Text(), nullable=False),
        Column("code", Text(), nullable=False),
        Column("period", Date(), nullable=False),
        Column("due_date", Date(), nullable=False),
        Column("principal", BigInteger(), nullable=False),
        Column("fine", BigInteger(), nullable=False),
        Column("interest", BigInteger(), nullable=False),
        Column("total", BigInteger(), nullable=False),
        Column("created_at", DateTime(timezone=True), nullable=False),
    ),
    "taxpayer": define_record_table(
        "taxpayers",
        Text(),
        Column("name", Text()),
        Column("cpf", Text()),
        Column("phone", Text()),
        Column("counts_day_trade_sales", Boolean(), nullable=False),
        Column("opening_losses", JSONB(), nullable=False),
    ),
    "instrument": define_record_table(
        "instruments",
        Text(),
        Column("asset_class", Text(), nullable=False),
        Column("trading_names", ARRAY(Text()), nullable=False),
        Column("company_name", Text()),
        Column("cnpj", Text()),
    ),
    "corporateAction": define_record_table(
        "corporate_actions",
        Uuid(),
        Column("date", Date(), nullable=False),
        Column("ticker", Text(), nullable=False),
        Column("action_type", Text(), nullable=False),
        Column("ratio_from", Integer()),
        Column("ratio_to", Integer()),
        Column("target_ticker", Text()),
        Column("unit_amount", Text()),
        Column("cost_percent", Text()),
        Column("amount", BigInteger()),
        Column("import_id", Uuid()),
    ),
    "income": define_record_table(
        "incomes",
        Uuid(),
        Column("date", Date(), nullable=False),
        Column("ticker", Text(), nullable=False),
        Column("income_type", Text(), nullable=False),
        Column("amount", BigInteger(), nullable=False),
        Column("broker_id", Text()),
        Column("import_id", Uuid()),
    ),
}
