import { buildMovementsSheet } from '@/test/sheets/buildSheets';

import { readSheet } from './readSheet';

describe('Movimentação', () => {
  it('reads every field of a payment', async () => {
    const bytes = buildMovementsSheet([
      { movement: 'Juros Sobre Capital Próprio', unitPrice: 0.12345678, amount: 10.49 },
    ]);

    expect((await readSheet(bytes)).movements).toEqual([
      {
        rowNumber: 2,
        date: '2025-03-10',
        kind: 'interestOnEquity',
        ticker: 'PETR4',
        institution: 'XP INVESTIMENTOS CCTVM S/A',
        description: 'Juros Sobre Capital Próprio · PETR4 - PETROLEO BRASILEIRO S/A',
        quantity: 100,
        unitPrice: 0.12345678,
        amount: 1049,
      },
    ]);
  });

  it('reads a fractional quantity with no price', async () => {
    const bytes = buildMovementsSheet([{ movement: 'Bonificação em Ativos', quantity: 7.5 }]);

    expect((await readSheet(bytes)).movements).toMatchObject([
      { kind: 'bonus', quantity: 7.5, unitPrice: null, amount: null },
    ]);
  });

  it.each([
    ['settlement', { movement: 'Transferência - Liquidação' }],
    ['custodyTransfer', { movement: 'Transferência' }],
    ['transferredIncome', { movement: 'Dividendo - Transferido' }],
    ['fractionDebit', { movement: 'Fração em Ativos', direction: 'Debito' }],
    ['subscriptionStep', { movement: 'Direitos de Subscrição - Não Exercido' }],
    ['lending', { movement: 'Empréstimo' }],
    ['futureSettlement', { movement: 'Compra', product: 'Futuro - WINJ25' }],
    ['fixedIncome', { movement: 'Amortização', product: 'CRI - 20A0000001 - EMISSORA' }],
    ['debitedEvent', { movement: 'Dividendo', direction: 'Debito' }],
    ['unknownMovement', { movement: 'Evento Inédito' }],
  ])('lists a row as skipped with the reason %s', async (reason, row) => {
    const sheet = await readSheet(buildMovementsSheet([row]));

    expect(sheet).toMatchObject({ movements: [], skippedRows: [{ rowNumber: 2, reason }] });
  });

  it('names the row of a payment whose product has no ticker', async () => {
    const bytes = buildMovementsSheet([{ product: 'PETROBRAS', amount: 10 }]);

    await expect(readSheet(bytes)).rejects.toMatchObject({
      code: 'invalidCell',
      details: { row: 2, column: 'Produto' },
    });
  });
});
