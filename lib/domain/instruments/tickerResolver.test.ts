import type { Instrument } from '@/lib/domain/records';
import { buildInstrument } from '@/test/builders';

import { getTradingNameKey } from './securityText';
import { getExercisedOptionTicker, loadTickerResolver } from './tickerResolver';

async function resolveSecurity(text: string, date = '2026-06-01', instruments: Instrument[] = []) {
  return (await loadTickerResolver(instruments)).resolveSecurity(text, date);
}

async function resolveExercisedStock(text: string, instruments: Instrument[] = []) {
  return (await loadTickerResolver(instruments)).resolveExercisedStock(text);
}

function buildResolved(ticker: string) {
  return { status: 'resolved', ticker };
}

describe('a printed ticker', () => {
  it.each([
    ['MGLU3 ON', 'MGLU3'],
    ['ITSA4F PN EX N1', 'ITSA4'],
    ['FII VINCI LG VILG11 CI ER', 'VILG11'],
    ['LOJAS RENNER ON EJ NM - LREN3', 'LREN3'],
    ['FII NOVO ZZZZ11 CI', 'ZZZZ11'],
    ['BBASN380 ON', 'BBASN380'],
    ['CCM H24', 'CCMH24'],
  ])('is read from "%s"', async (text, expectedTicker) => {
    expect(await resolveSecurity(text)).toEqual(buildResolved(expectedTicker));
  });

  it.each(['ISENTO MAR31 CI', 'FII CX RBRA3 CI'])(
    'is not read from the name "%s"',
    async (text) => {
      expect(await resolveSecurity(text)).toMatchObject({ status: 'unknown' });
    },
  );
});

describe('a trading name', () => {
  it.each([
    ['with a segment', 'PETROBRAS PN N2', 'PETR4'],
    ['with a marker and a segment', 'PETROBRAS ON EDJ N2', 'PETR3'],
    ['with lost spaces', 'USIMINAS PNAN1', 'USIM5'],
    ['in lower case', 'klabin s/a unt', 'KLBN11'],
    ['after its specification', 'PN EJS N1 ITAUSA', 'ITSA4'],
    ['that ends like a specification', 'COGNA ON ON NM', 'COGN3'],
    ['that ends like the specification before it', 'ON NM COGNA ON', 'COGN3'],
    ['without its FII prefix', 'HEDGEBS CI ER', 'HGBS11'],
    ['that contains a shorter name', 'FII DEVA FOF CI', 'DVFF11'],
    ['that looks like a ticker', 'FIVE9 INC DRN', 'F2IV34'],
  ])('resolves %s', async (_, text, expectedTicker) => {
    expect(await resolveSecurity(text)).toEqual(buildResolved(expectedTicker));
  });

  it.each(['PETROBRAS', 'PETROBRAS PN XYZ', 'PETROBRA PN', ''])(
    'does not match "%s" loosely',
    async (text) => {
      expect(await resolveSecurity(text)).toMatchObject({ status: 'unknown' });
    },
  );
});

describe('a name with several tickers', () => {
  it.each([
    ['EMBRAER ON NM', '2025-10-31', 'EMBR3'],
    ['EMBRAER ON NM', '2025-11-03', 'EMBJ3'],
    ['EMBRAER ON NM', '2030-01-02', 'EMBJ3'],
    ['GOL PN N2', '2024-03-01', 'GOLL4'],
  ])('resolves "%s" on %s to %s', async (text, date, expectedTicker) => {
    expect(await resolveSecurity(text, date)).toEqual(buildResolved(expectedTicker));
  });

  it.each(['2024-03-01', '2030-01-02'])(
    'is ambiguous on %s when both still trade',
    async (date) => {
      expect(await resolveSecurity('ALPHABET DRN ED', date)).toEqual({
        status: 'ambiguous',
        tradingNameKey: 'ALPHABETDRN',
        candidates: ['GOGL34', 'GOGL35'],
      });
    },
  );

  it('is ambiguous until one class of the same root is retired', async () => {
    expect(await resolveSecurity('GAFISA ON NM', '2021-03-01')).toMatchObject({
      candidates: ['GFSA11', 'GFSA3'],
    });
  });
});

describe("the user's answer", () => {
  it.each(['SERRA AZUL ON NM', 'SERRAAZUL ONEDNM', 'ON EJ N1 SERRA AZUL'])(
    'has one key for the spelling "%s"',
    (text) => {
      expect(getTradingNameKey(text)).toBe('SERRAAZULON');
    },
  );

  it('applies to the same name with another marker', async () => {
    const answer = buildInstrument({ id: 'ZZZZ3', tradingNames: ['SERRAAZULON'] });

    const resolution = await resolveSecurity('SERRA AZUL ON ED NM', '2026-06-01', [answer]);

    expect(resolution).toEqual(buildResolved('ZZZZ3'));
  });

  it('overrides the bundled table', async () => {
    const answer = buildInstrument({ id: 'GOGL35', tradingNames: ['ALPHABETDRN'] });

    const resolution = await resolveSecurity('ALPHABET DRN', '2026-06-01', [answer]);

    expect(resolution).toEqual(buildResolved('GOGL35'));
  });
});

describe('an exercise line', () => {
  it('names the option without its E', () => {
    expect(getExercisedOptionTicker('PETRE300E PN')).toBe('PETRE300');
  });

  it('takes the class digit from the specification', async () => {
    expect(await resolveExercisedStock('PETRA300E PN')).toEqual(buildResolved('PETR4'));
  });

  it('takes the only ticker of the root', async () => {
    expect(await resolveExercisedStock('BOVAA120E')).toEqual(buildResolved('BOVA11'));
  });

  it('is ambiguous when the root has several classes', async () => {
    expect(await resolveExercisedStock('KLBNM199E')).toEqual({
      status: 'ambiguous',
      tradingNameKey: 'KLBNM199E',
      candidates: ['KLBN11', 'KLBN3', 'KLBN4'],
    });
  });

  it("uses the user's answer", async () => {
    const answer = buildInstrument({ id: 'KLBN11', tradingNames: ['KLBNM199E'] });

    expect(await resolveExercisedStock('KLBNM199E', [answer])).toEqual(buildResolved('KLBN11'));
  });
});
