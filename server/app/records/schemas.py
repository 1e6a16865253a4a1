"""The synced records. They mirror `lib/domain/records.ts` in the app."""

from typing import Annotated, Literal

from pydantic import Field

from app.records import fields
from app.records.fields import BrokerId, Centavos, IsoDate, MonthId, RecordId, Ticker
from app.schema import ApiModel, Timestamp

AssetClass = Literal[
    "stock",
    "unit",
    "etf",
    "bdr",
    "subscriptionRight",
    "option",
    "future",
    "otherFund",
    "fii",
    "fiagro",
    "fixedIncomeEtf",
    "infrastructureFund",
]
ActionType = Literal["split", "bonus", "conversion", "spinOff", "capitalReturn", "fractionSale"]


class RecordBase(ApiModel):
    updated_at: Timestamp
    deleted: bool


class Portfolio(RecordBase):
    record_type: Literal["portfolio"]
    id: RecordId
    name: fields.PortfolioName
    is_default: bool
    created_at: Timestamp


class Watch(RecordBase):
    record_type: Literal["watch"]
    id: RecordId
    portfolio_id: RecordId
    ticker: Ticker
    last_price: Centavos | None
    last_price_at: Timestamp | None


class Note(RecordBase):
    record_type: Literal["note"]
    id: RecordId
    broker_id: BrokerId
    broker_name: fields.Name
    note_number: fields.NoteNumber | None
    trade_date: IsoDate
    settlement_date: IsoDate | None
    fees: Centavos
    withheld_tax: Centavos
    day_trade_withheld_tax: Centavos
    import_id: RecordId
    imported_at: Timestamp


class Trade(RecordBase):
    record_type: Literal["trade"]
    id: RecordId
    portfolio_id: RecordId
    source: Literal["pdf", "b3sheet", "manual"]
    note_id: RecordId | None
    import_id: RecordId | None
    replaced_by_note_id: RecordId | None
    broker_id: BrokerId | None
    date: IsoDate
    sequence: fields.Count
    ticker: Ticker
    trade_type: Literal["regular", "openingBalance", "exercise"]
    side: Literal["buy", "sell"]
    quantity: fields.Quantity
    unit_price: Centavos
    amount: Centavos
    fees: Centavos
    expiry_date: IsoDate | None
    exercised_ticker: Ticker | None
    is_marked_day_trade: bool


class TaxMonth(RecordBase):
    record_type: Literal["taxMonth"]
    id: MonthId
    withheld_tax: Centavos | None
    day_trade_withheld_tax: Centavos | None


class Payment(RecordBase):
    record_type: Literal["payment"]
    id: RecordId
    tax_month_id: MonthId
    paid_at: IsoDate
    principal: Centavos
    fine: Centavos
    interest: Centavos


class Darf(RecordBase):
    record_type: Literal["darf"]
    id: RecordId
    tax_month_id: MonthId
    code: fields.RevenueCode
    period: IsoDate
    due_date: IsoDate
    principal: Centavos
    fine: Centavos
    interest: Centavos
    total: Centavos
    created_at: Timestamp


class OpeningLosses(ApiModel):
    swing: Centavos
    day_trade: Centavos
    real_estate_fund: Centavos


class Taxpayer(RecordBase):
    record_type: Literal["taxpayer"]
    id: Annotated[str, Field(pattern="^taxpayer$")]
    name: fields.Name | None
    cpf: fields.Cpf | None
    phone: fields.Phone | None
    counts_day_trade_sales: bool
    opening_losses: OpeningLosses


class Instrument(RecordBase):
    record_type: Literal["instrument"]
    id: Ticker
    asset_class: AssetClass
    trading_names: fields.TradingNames
    company_name: fields.Name | None
    cnpj: fields.Cnpj | None


class CorporateAction(RecordBase):
    record_type: Literal["corporateAction"]
    id: RecordId
    date: IsoDate
    ticker: Ticker
    action_type: ActionType
    ratio_from: fields.Count | None
    ratio_to: fields.Count | None
    target_ticker: Ticker | None
    unit_amount: fields.DecimalString | None
    cost_percent: fields.DecimalString | None
    amount: Centavos | None
    import_id: RecordId | None


class Income(RecordBase):
    record_type: Literal["income"]
    id: RecordId
    date: IsoDate
    ticker: Ticker
    income_type: Literal["dividend", "interestOnEquity", "fundIncome"]
    amount: Centavos
    broker_id: BrokerId | None
    import_id: RecordId | None


SyncRecord = Annotated[
    Portfolio
    | Watch
    | Note
    | Trade
    | TaxMonth
    | Payment
    | Darf
    | Taxpayer
    | Instrument
    | CorporateAction
    | Income,
    Field(discriminator="record_type"),
]
