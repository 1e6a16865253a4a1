import { screen } from '@testing-library/react-native';

import { buildPurchase, buildSale } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { openTab } from '@/test/screenActions';

const TAXABLE_DECEMBER = [
  buildPurchase('2026-11-03', 1000, 2700),
  buildSale('2026-12-10', 1000, 3000),
];

describe('tab bar', () => {
  it('selects the pressed tab', async () => {
    await renderApp();

    await openTab('Desempenho');

    expect(screen.getByRole('tab', { name: 'Desempenho' })).toBeSelected();
  });

  it('marks the tax tab when tax is due', async () => {
    await renderApp({ records: TAXABLE_DECEMBER, today: '2027-01-10' });

    expect(await screen.findByRole('tab', { name: 'Impostos, há imposto a pagar' })).toBeVisible();
  });

  it('marks the tax tab when tax is overdue', async () => {
    await renderApp({ records: TAXABLE_DECEMBER, today: '2027-02-01' });

    expect(await screen.findByRole('tab', { name: 'Impostos, requer atenção' })).toBeVisible();
  });
});
