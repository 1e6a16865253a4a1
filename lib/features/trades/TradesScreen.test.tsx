import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPurchase, buildSale } from '@/test/builders';
import { failNextSave } from '@/test/failNextSave';
import { renderApp } from '@/test/renderApp';
import { pasteIntoFields, pressButton, selectOption } from '@/test/screenActions';

const RECORDS = [
  buildPurchase('2026-11-03', 500, 10_00),
  buildPurchase('2026-12-01', 100, 10_00),
  buildSale('2026-12-01', 300, 11_00, { sequence: 1 }),
  buildPurchase('2026-12-02', 50, 60_00, { ticker: 'VALE3' }),
];

function openTrades() {
  return renderApp({ path: '/trades', records: RECORDS });
}

function queryRows(name: RegExp) {
  return screen.queryAllByRole('button', { name });
}

function requestDeletion(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

async function editQuantity() {
  await pressButton(/^VALE3/);
  await pasteIntoFields({ Quantidade: '70' });
  await pressButton('Salvar');
}

afterEach(() => jest.restoreAllMocks());

describe('trades tab', () => {
  it('offers import and hides the filters when there is no trade', async () => {
    await renderApp({ path: '/trades' });

    expect(screen.getByRole('button', { name: 'Importar' })).toBeVisible();
    expect(screen.queryByLabelText('Buscar ativo')).toBeNull();
  });

  it("counts each month's trades", async () => {
    await openTrades();

    expect(screen.getByRole('heading', { name: 'Novembro de 2026' })).toBeVisible();
    expect(screen.getByText('1 operação')).toBeVisible();
  });

  it('describes a partial day trade with its result', async () => {
    await openTrades();

    const name =
      'PETR4, Venda · 300 × R$ 11,00, Day trade 100 de 300, 01/12/2026, R$ 3.300,00, resultado +R$ 300,00';
    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  it('filters by ticker', async () => {
    await openTrades();

    fireEvent.changeText(screen.getByLabelText('Buscar ativo'), 'val');

    await waitFor(() => expect(queryRows(/^PETR4/).length).toBe(0));
    expect(queryRows(/^VALE3/)).toHaveLength(1);
  });

  it('filters by kind', async () => {
    await openTrades();

    await selectOption('Day trade');

    expect(queryRows(/^(PETR4|VALE3)/)).toHaveLength(2);
  });

  it('clears filters that match nothing', async () => {
    await openTrades();
    fireEvent.changeText(screen.getByLabelText('Buscar ativo'), 'BBAS3');

    await pressButton('Limpar filtros');

    expect(screen.getByLabelText('Buscar ativo')).toHaveDisplayValue('');
    expect(queryRows(/^(PETR4|VALE3)/)).toHaveLength(4);
  });

  it('shows an offline edit as pending', async () => {
    const services = await openTrades();
    act(() => services.setOnline(false));

    await editQuantity();

    expect(await screen.findByText('Salva neste aparelho')).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: /70 ×.*aguardando sincronização/ }),
    ).toBeVisible();
  });

  it('marks a trade that the server refuses', async () => {
    const services = await openTrades();
    services.api.switches.isRefused = () => true;

    await editQuantity();

    expect(await screen.findByRole('button', { name: /recusada pelo servidor/ })).toBeVisible();
  });

  it("deletes a trade through the screen reader's action", async () => {
    await openTrades();

    requestDeletion(/^VALE3/);
    await screen.findByText('Excluir compra de 50 VALE3?');
    await pressButton('Excluir');

    await screen.findByRole('button', { name: /^PETR4, Venda/ });
    await waitFor(() => expect(queryRows(/^VALE3/).length).toBe(0));
  });

  it('keeps the trade when the deletion is cancelled', async () => {
    await openTrades();

    requestDeletion(/^VALE3/);
    await pressButton('Cancelar');

    expect(await screen.findByRole('button', { name: /^VALE3/ })).toBeVisible();
  });

  it('reports a failed deletion', async () => {
    await openTrades();
    failNextSave();

    requestDeletion(/^VALE3/);
    await pressButton('Excluir');

    expect(await screen.findByText('Não foi possível excluir')).toBeVisible();
  });
});
