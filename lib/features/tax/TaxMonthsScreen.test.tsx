import { screen, userEvent } from '@testing-library/react-native';

import { buildPayment, buildSale, buildTaxpayer } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { buildSwingTrade, buildTaxableMonth } from '@/test/roundTrips';
import { pressButton, waitForSheetToClose } from '@/test/screenActions';

function renderTaxMonths(records) {
  return renderApp({ path: '/tax', records });
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('amount to pay', () => {
  it('offers to import or add a trade when there is no month', async () => {
    await renderTaxMonths([]);

    expect(screen.getByText('Nenhum mês para apurar')).toBeVisible();
    expect(getButton('Importar')).toBeVisible();
  });

  it('shows the tax due with the days left', async () => {
    await renderTaxMonths(buildTaxableMonth('2026-12'));

    expect(screen.getByLabelText('R$ 298,50')).toBeVisible();
    expect(screen.getByText('Vence em 29/01 · faltam 19 dias')).toBeVisible();
  });

  it('offers the DARF of the overdue month first', async () => {
    await renderTaxMonths([...buildTaxableMonth('2026-10'), ...buildTaxableMonth('2026-12')]);

    expect(screen.getByText('R$ 298,50 em atraso desde 30/11/2026')).toBeVisible();
    expect(getButton('Gerar DARF de outubro de 2026')).toBeVisible();
  });

  it('marks only the selected earlier months as paid', async () => {
    await renderTaxMonths([...buildTaxableMonth('2026-10'), ...buildTaxableMonth('2026-11')]);

    await pressButton(/Marcar meses anteriores como pagos/);
    await userEvent.press(await screen.findByRole('checkbox', { name: /Novembro de 2026/ }));
    await pressButton('Marcar 1 mês como pago');
    await waitForSheetToClose();

    expect(await screen.findByText('R$ 298,50 em atraso desde 30/12/2026')).toBeVisible();
    expect(getButton(/Outubro/)).toHaveTextContent(/Pago/);
  });
});

describe('exemption meter', () => {
  it.each([
    [12_400_00, 'Restam R$ 7.600 isentos'],
    [20_000_00, 'No limite: a próxima venda encerra a isenção'],
    [20_000_01, 'Limite de isenção ultrapassado'],
  ])('describes stock sales of %d centavos', async (sales, expectedText) => {
    await renderTaxMonths(buildSwingTrade('2027-01', { sales, result: 0 }));

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('losses to offset', () => {
  it('explains the loss of a pool', async () => {
    const openingLosses = { swing: 0, dayTrade: 0, realEstateFund: 500_00 };
    await renderTaxMonths([buildTaxpayer({ openingLosses }), ...buildTaxableMonth('2026-12')]);

    await pressButton('R$ 500,00');

    expect(await screen.findByText(/Abate apenas lucros futuros com a venda de FII/)).toBeVisible();
  });
});

describe('month rows', () => {
  it('shows a month with R$ 18,000 of sales as exempt with no tax', async () => {
    await renderTaxMonths(buildSwingTrade('2026-12', { sales: 18_000_00, result: 2_000_00 }));

    expect(getButton(/Dezembro/)).toHaveTextContent(/Swing \+R\$ 2\.000,00R\$ 0,00.*Isento/);
    expect(screen.getByText('Tudo em dia')).toBeVisible();
  });

  it('marks the current month as in progress', async () => {
    await renderTaxMonths(buildTaxableMonth('2026-12'));

    expect(getButton(/Janeiro/)).toHaveTextContent(/Em andamento/);
  });

  it('shows the difference of a paid month whose tax rose', async () => {
    const payment = buildPayment({ taxMonthId: '2026-12', principal: 286_10 });
    await renderTaxMonths([...buildTaxableMonth('2026-12'), payment]);

    expect(getButton(/Dezembro/)).toHaveTextContent(/Diferença de R\$ 12,40/);
  });

  it('opens the oldest month that has a warning', async () => {
    await renderTaxMonths([buildSale('2026-11-10', 100, 10_00)]);

    await pressButton(/1 mês precisa de conferência/);

    expect(await screen.findByRole('heading', { name: 'Novembro de 2026' })).toBeVisible();
  });
});

describe('annual report', () => {
  it('is offered for every year since the first trade', async () => {
    await renderTaxMonths(buildTaxableMonth('2025-12'));

    await pressButton(/Relatório para a declaração/);

    expect(await screen.findByRole('button', { name: /Para a declaração de 2026/ })).toBeVisible();
    expect(getButton(/Para a declaração de 2027/)).toBeVisible();
  });
});
