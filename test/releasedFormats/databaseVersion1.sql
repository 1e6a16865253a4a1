CREATE TABLE `records` (
	`record_type` text NOT NULL,
	`id` text NOT NULL,
	`status` text NOT NULL,
	`json` text NOT NULL,
	`refused_field` text,
	PRIMARY KEY(`record_type`, `id`)
);
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`data_generation` integer,
	`conflicting_generation` integer,
	`next_since` text,
	`last_synced_at` text
);
INSERT INTO records VALUES ('portfolio', '10000000-0000-4000-8000-000000000003', 'synced', '{"recordType":"portfolio","id":"10000000-0000-4000-8000-000000000003","updatedAt":"2026-01-01T00:00:00.000Z","deleted":false,"name":"Dividendos","isDefault":false,"createdAt":"2026-01-01T00:00:00.000Z"}', NULL);
INSERT INTO records VALUES ('watch', '10000000-0000-4000-8000-000000000004', 'synced', '{"recordType":"watch","id":"10000000-0000-4000-8000-000000000004","updatedAt":"2026-01-01T00:00:00.000Z","deleted":false,"portfolioId":"00000000-0000-4000-8000-000000000001","ticker":"PETR4","lastPrice":null,"lastPriceAt":null}', NULL);
INSERT INTO records VALUES ('note', '10000000-0000-4000-8000-000000000001', 'synced', '{"recordType":"note","id":"10000000-0000-4000-8000-000000000001","updatedAt":"2026-01-01T00:00:00.000Z","deleted":false,"brokerId":"xp","brokerName":"XP","noteNumber":"1001","tradeDate":"2026-01-05","settlementDate":null,"fees":0,"withheldTax":0,"dayTradeWithheldTax":0,"importId":"10000000-0000-4000-8000-000000000002","importedAt":"2026-01-01T00:00:00.000Z"}', NULL);
INSERT INTO records VALUES ('trade', '10000000-0000-4000-8000-000000000005', 'pending', '{"recordType":"trade","id":"10000000-0000-4000-8000-000000000005","updatedAt":"2026-01-01T00:00:00.000Z","deleted":false,"portfolioId":"00000000-0000-4000-8000-000000000001","source":"pdf","noteId":"10000000-0000-4000-8000-000000000001","importId":"10000000-0000-4000-8000-000000000002","replacedByNoteId":null,"brokerId":"xp","date":"2026-01-05","sequence":0,"ticker":"PETR4","tradeType":"regular","side":"buy","quantity":100,"unitPrice":1000,"amount":100000,"fees":0,"expiryDate":null,"exercisedTicker":null,"isMarkedDayTrade":false}', NULL);
INSERT INTO records VALUES ('taxMonth', '2026-01', 'synced', '{"recordType":"taxMonth","id":"2026-01","updatedAt":"2026-01-01T00:00:00.000Z","deleted":false,"withheldTax":null,"dayTradeWithheldTax":null}', NULL);
INSERT INTO records VALUES ('payment', '10000000-0000-4000-8000-000000000006', 'synced', '{"recordType":"payment","id":"10000000-0000-4000-8000-000000000006","updatedAt":"2026-01-01T00:00:00.000Z","deleted":false,"taxMonthId":"2026-01","paidAt":"2026-02-20","principal":10000,"fine":0,"interest":0}', NULL);
INSERT INTO records VALUES ('darf', '10000000-0000-4000-8000-000000000007', 'synced', '{"recordType":"darf","id":"10000000-0000-4000-8000-000000000007","updatedAt":"2026-01-01T00:00:00.000Z","deleted":false,"taxMonthId":"2026-01","code":"6015","period":"2026-01-31","dueDate":"2026-02-27","principal":10000,"fine":0,"interest":0,"total":10000,"createdAt":"2026-01-01T00:00:00.000Z"}', NULL);
INSERT INTO records VALUES ('taxpayer', 'taxpayer', 'synced', '{"recordType":"taxpayer","id":"taxpayer","updatedAt":"2026-01-01T00:00:00.000Z","deleted":false,"name":null,"cpf":null,"phone":null,"countsDayTradeSales":false,"openingLosses":{"swing":0,"dayTrade":0,"realEstateFund":0}}', NULL);
INSERT INTO records VALUES ('instrument', 'ZZZZ11', 'synced', '{"recordType":"instrument","id":"ZZZZ11","updatedAt":"2026-01-01T00:00:00.000Z","deleted":false,"assetClass":"fii","tradingNames":[],"companyName":null,"cnpj":null}', NULL);
INSERT INTO records VALUES ('corporateAction', '10000000-0000-4000-8000-000000000008', 'synced', '{"recordType":"corporateAction","id":"10000000-0000-4000-8000-000000000008","updatedAt":"2026-01-01T00:00:00.000Z","deleted":false,"date":"2026-02-02","ticker":"PETR4","actionType":"split","ratioFrom":1,"ratioTo":2,"targetTicker":null,"unitAmount":null,"costPercent":null,"amount":null,"importId":null}', NULL);
INSERT INTO records VALUES ('income', '10000000-0000-4000-8000-000000000009', 'synced', '{"recordType":"income","id":"10000000-0000-4000-8000-000000000009","updatedAt":"2026-01-01T00:00:00.000Z","deleted":false,"date":"2026-03-02","ticker":"PETR4","incomeType":"dividend","amount":5000,"brokerId":null,"importId":null}', NULL);
INSERT INTO sync_state VALUES (1, 1, NULL, '2027-01-10T15:00:00.000000Z', '2027-01-10T15:00:00.000Z');
PRAGMA user_version = 1;
