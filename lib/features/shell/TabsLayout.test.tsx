import { screen } from '@testing-library/react-native';

import { buildPurchase } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { fillField, openTab, pressButton } from '@/test/screenActions';

const HIDDEN = { includeHiddenElements: true };

async function saveTradeWithPortfolioTabHidden() {
  await renderApp({ records: [buildPurchase('2026-11-03', 100, 27_00)] });
  await openTab('Operações');
  await pressButton('Nova operação');
  await fillField('Ativo', 'VALE3');
  await fillField('Quantidade', '10');
  await fillField('Preço', '60,00');
  await pressButton('Salvar');
  await screen.findByRole('button', { name: /^VALE3, Compra/ });
}

test('a hidden tab does not render a saved trade', async () => {
  await saveTradeWithPortfolioTabHidden();

  expect(screen.getByLabelText('Informar cotação de PETR4', HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Informar cotação de VALE3', HIDDEN)).toBeNull();
});

test('a tab shows a trade that was saved while it was hidden', async () => {
  await saveTradeWithPortfolioTabHidden();

  await openTab('Carteira');

  expect(screen.getByLabelText('Informar cotação de VALE3')).toBeVisible();
});
