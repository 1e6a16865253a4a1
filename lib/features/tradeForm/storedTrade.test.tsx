import { act, screen } from '@testing-library/react-native';

import type { Trade } from '@/lib/domain/records';
import { buildNote, buildNoteTrade, buildPurchase } from '@/test/builders';
import { TEST_CREDENTIALS } from '@/test/fakeApi';
import { renderApp } from '@/test/renderApp';
import { pasteIntoFields, pressButton, selectDate } from '@/test/screenActions';
import { expectSaveToStore, openForm, PURCHASE } from '@/test/tradeFormScreen';

describe('stored trade', () => {
  const note = buildNote({ noteNumber: '4821' });
  const importedTrade = buildNoteTrade(note, { unitPrice: 10_12, amount: 1_012_35, sequence: 3 });

  it('says how much of a spreadsheet row counts when a note covers the rest', async () => {
    const row = buildPurchase(note.tradeDate, 300, 10_12, {
      source: 'b3sheet',
      brokerId: note.brokerId,
    });

    await openForm(`id=${row.id}`, [note, importedTrade, row]);

    expect(screen.getByText('Só 200 de 300 contam por aqui')).toBeVisible();
  });

  it("keeps an imported trade's note and exact amount when its fees change", async () => {
    const services = await openForm(`id=${importedTrade.id}`, [note, importedTrade]);
    expect(screen.getByText('Importada da nota 4821')).toBeVisible();

    await pasteIntoFields({ Custos: '2,00' });

    await expectSaveToStore(services, { fees: 2_00, amount: 1_012_35, noteId: note.id });
  });

  it("keeps an opening balance's cost that no average price reproduces", async () => {
    const balance: Trade = {
      ...PURCHASE,
      tradeType: 'openingBalance',
      quantity: 30_000,
      amount: 100_000_01,
    };
    const services = await openForm(`id=${balance.id}`, [balance]);

    await selectDate(/^Data do saldo/, '01/10/2026');

    await expectSaveToStore(services, { date: '2026-10-01', amount: 100_000_01 });
  });

  it('deletes the trade and closes', async () => {
    await renderApp({ path: '/trades', records: [PURCHASE] });
    await pressButton(/^PETR4/);

    await pressButton('Excluir operação');
    await pressButton('Excluir');

    expect(await screen.findByText('Nenhuma operação ainda')).toBeVisible();
  });

  it('says when another device deletes the trade', async () => {
    const { api } = await openForm(`id=${PURCHASE.id}`, [PURCHASE]);
    const session = await api.login(TEST_CREDENTIALS);
    const tombstone = { ...PURCHASE, deleted: true, updatedAt: '2027-01-10T15:00:00.000Z' };

    await act(() => api.push(session, [tombstone], session.dataGeneration));

    expect(await screen.findByText('Este registro não existe mais')).toBeVisible();
  });
});
