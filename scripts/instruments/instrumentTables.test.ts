import { parseInstrumentCsv } from './parseInstrumentCsv';
import { renderInstrumentTables } from './renderInstrumentTables';

const HEADER = 'ticker,trading_name,specification,asset_class,last_seen,company_name,cnpj';

function renderTables(...lines: string[]) {
  return renderInstrumentTables(parseInstrumentCsv([HEADER, ...lines].join('\n')));
}

it('groups tickers under their name and specification without spaces', () => {
  const tables = renderTables(
    'NEWW3,SERRA AZUL,ON,stock,2026-12-23,,',
    'OLDD3,SERRA AZUL,ON,stock,2020,,',
  );

  expect(tables['tradingNames.generated.ts']).toContain(
    '"SERRAAZULON":{"OLDD3":"2020-12-31","NEWW3":"2026-12-23"}',
  );
});

it('lists a ticker with several names once in its class', () => {
  const tables = renderTables('ZZZZ11,NEW,CI,fii,2026-12-23,,', 'ZZZZ11,OLD,CI,fii,2022-01-03,,');

  expect(tables['assetClasses.generated.ts']).toContain('"fii":["ZZZZ11"]');
});

it('uses the latest trading name for a ticker without a company name', () => {
  const tables = renderTables('ZZZZ11,NEW,CI,fii,2026-12-23,,', 'ZZZZ11,OLD,CI,fii,2022-01-03,,');

  expect(tables['companies.generated.ts']).toContain('"ZZZZ11":{"companyName":"NEW","cnpj":null}');
});

it.each([
  ['asset_class', 'ZZZZ3,NAME,ON,share,2026-12-23,,'],
  ['last_seen', 'ZZZZ3,NAME,ON,stock,23/12/2026,,'],
  ['cnpj', 'ZZZZ3,NAME,ON,stock,2026-12-23,,123'],
])('names the row and the invalid column %s', (column, line) => {
  expect(() => renderTables(line)).toThrow(`Row 2: ${column}`);
});

it('rejects a file without rows', () => {
  expect(() => renderTables()).toThrow('no data rows');
});
