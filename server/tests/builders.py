"""Valid records as JSON, with every nullable field filled."""

from uuid import uuid4

TIMESTAMP = "2026-03-02T12:00:00.000Z"
LATER_TIMESTAMP = "2026-03-02T12:00:00.001Z"
REFERENCE_ID = "00000000-0000-4000-8000-000000000001"

FIELDS_BY_RECORD_TYPE = {
    "portfolio": {"name": "Ações 📈", "isDefault": False, "createdAt": TIMESTAMP},
    "watch": {
        "portfolioId": REFERENCE_ID,
        "ticker": "VALE3",
        "lastPrice": 6120,
        "lastPriceAt": TIMESTAMP,
    },
    "note": {
        "brokerId": "xp",
        "brokerName": "XP Investimentos",
        "noteNumber": "123456",
        "tradeDate": "2026-03-02",
        "settlementDate": "2026-03-04",
        "fees": 130,
        "withheldTax": 5,
        "dayTradeWithheldTax": 100,
        "importId": REFERENCE_ID,
        "importedAt": TIMESTAMP,
    },
    "trade": {
        "portfolioId": REFERENCE_ID,
        "source": "pdf",
        "noteId": REFERENCE_ID,
        "importId": REFERENCE_ID,
        "replacedByNoteId": REFERENCE_ID,
        "brokerId": "xp",
        "date": "2026-03-02",
        "sequence": 3,
        "ticker": "PETR4",
        "tradeType": "exercise",
        "side": "buy",
        "quantity": 100,
        "unitPrice": 3000,
        "amount": 300000,
        "fees": 98,
        "expiryDate": "2026-03-20",
        "exercisedTicker": "PETRC300",
        "isMarkedDayTrade": False,
    },
    "taxMonth": {"id": "2026-03", "withheldTax": 150, "dayTradeWithheldTax": 100},
    "payment": {
        "taxMonthId": "2026-03",
        "paidAt": "2026-05-04",
        "principal": 29850,
        "fine": 394,
        "interest": 298,
    },
    "darf": {
        "taxMonthId": "2026-03",
        "code": "6015",
        "period": "2026-03-31",
        "dueDate": "2026-04-30",
        "principal": 29850,
        "fine": 394,
        "interest": 298,
        "total": 30542,
        "createdAt": TIMESTAMP,
    },
    "taxpayer": {
        "id": "taxpayer",
        "name": "Contribuinte de Teste",
        "cpf": "11144477735",
        "phone": "(11) 90000-0000",
        "countsDayTradeSales": True,
        "openingLosses": {"swing": 1, "dayTrade": 2, "realEstateFund": 3},
    },
    "instrument": {
        "id": "TAEE11",
        "assetClass": "unit",
        "tradingNames": ["TAESA UNT", "TAESA UNT N2"],
        "companyName": "Taesa",
        "cnpj": "12ABC34501DE35",
    },
    "corporateAction": {
        "date": "2026-03-02",
        "ticker": "ITSA4",
        "actionType": "spinOff",
        "ratioFrom": 2,
        "ratioTo": 3,
        "targetTicker": "XPBR31",
        "unitAmount": "18.3400",
        "costPercent": "12.5",
        "amount": 1000,
        "importId": REFERENCE_ID,
    },
    "income": {
        "date": "2026-03-02",
        "ticker": "HGLG11",
        "incomeType": "fundIncome",
        "amount": 11000,
        "brokerId": "xp",
        "importId": REFERENCE_ID,
    },
}
RECORD_TYPES = list(FIELDS_BY_RECORD_TYPE)


def build_record(record_type, **overrides):
    return {
        "recordType": record_type,
        "id": str(uuid4()),
        "updatedAt": TIMESTAMP,
        "deleted": False,
        **FIELDS_BY_RECORD_TYPE[record_type],
        **overrides,
    }


def build_trade(**overrides):
    return build_record("trade", **overrides)


def build_trades(trade_count):
    return [build_trade() for _ in range(trade_count)]


def build_record_of_each_type():
    return [build_record(record_type) for record_type in RECORD_TYPES]


def build_email():
    return f"{uuid4().hex}@example.com"
