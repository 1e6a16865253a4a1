import { screen } from '@testing-library/react-native';

import { buildPortfolio, buildTrade } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/screenActions';

const DIVIDENDS = buildPortfolio({ name: 'Dividendos' });
const RECORDS = [DIVIDENDS, buildTrade({ ticker: 'TAEE11', portfolioId: DIVIDENDS.id })];

async function createPortfolio(name: string) {
  await pressButton('Nova carteira');
  await fillField('Nome', name);
  await pressButton('Criar carteira');
}

describe('portfolio selector', () => {
  it("switches to another portfolio's positions", async () => {
    await renderApp({ records: RECORDS });

    await pressButton('Trocar de carteira, Principal');
    await selectOption(/Dividendos/);

    expect(await screen.findByRole('button', { name: /^TAEE11/ })).toBeVisible();
  });

  it('creates a portfolio and selects it', async () => {
    await renderApp();

    await pressButton('Trocar de carteira, Principal');
    await createPortfolio(' Longo prazo ');

    expect(await screen.findByLabelText('Trocar de carteira, Longo prazo')).toBeVisible();
  });
});

describe('portfolios screen', () => {
  beforeEach(() => renderApp({ path: '/portfolios', records: RECORDS }));

  it.each([
    ['  ', 'Dê um nome à carteira.'],
    ['principal', 'Você já tem uma carteira com este nome.'],
    ['x'.repeat(41), 'Use até 40 caracteres.'],
  ])('refuses the name "%s"', async (name, expectedError) => {
    await createPortfolio(name);

    expect(await screen.findByText(expectedError)).toBeVisible();
  });

  it('renames the default portfolio', async () => {
    await pressButton('Renomear Principal');
    await fillField('Nome', 'Ações');
    await pressButton('Salvar');

    expect(await screen.findByRole('radio', { name: /Ações/ })).toBeChecked();
  });

  it('offers no deletion of the default portfolio', () => {
    expect(screen.getByRole('button', { name: 'Excluir Dividendos' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Excluir Principal' })).toBeNull();
  });

  it("moves a deleted portfolio's trades unless told otherwise", async () => {
    await pressButton('Excluir Dividendos');
    await pressButton('Excluir carteira');

    expect(await screen.findByText('1 operação · padrão')).toBeVisible();
    expect(screen.queryByText('Dividendos')).toBeNull();
  });

  it('deletes the trades with the portfolio on request', async () => {
    await pressButton('Excluir Dividendos');
    await selectOption(/Excluir junto/);
    await pressButton('Excluir carteira');

    expect(await screen.findByText('Carteira excluída')).toBeOnTheScreen();
    expect(screen.getByText('0 operações · padrão')).toBeVisible();
  });
});
