import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { buildIncome, buildInstrument, buildPayment, buildPurchase } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { buildSwingTrade, buildTaxableMonth } from '@/test/roundTrips';
import { expectRowValue, pressButton, selectOption } from '@/test/screenActions';
import { listServerRecords } from '@/test/serverRecords';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const HOLDING = buildPurchase('2026-03-02', 400, 31_42);
const UNLISTED_HOLDING = buildPurchase('2026-03-02', 10, 100_00, { ticker: 'ZZZZ11' });

async function renderReport(records, year = 2026) {
  const services = await renderApp({ path: `/annual-report/${year}`, records });
  await screen.findByText(/Toque em um valor|Nada a declarar em|não existe mais/);
  return services;
}

async function submitCnpj(cnpj) {
  await pressButton('Informar o CNPJ de ZZZZ11');
  await userEvent.paste(await screen.findByLabelText('CNPJ'), cnpj);
  await pressButton('Salvar');
}

describe('holdings', () => {
  it('shows the group, the code and the program year', async () => {
    await renderReport([HOLDING]);

    expect(screen.getByText('Grupo 03 · Código 01')).toBeVisible();
    expect(screen.getByText(/programa IRPF 2026\. Confira-os no de 2027/)).toBeVisible();
  });

  it.each([
    [/Situação em 31\/12\/2026/, '12568,00'],
    [/^CNPJ/, '33000167000101'],
    [/^Discriminação/, expect.stringMatching(/^400 ações de PETR4 .*R\$ 31,42\.$/)],
  ])('copies %s in the form that the program accepts', async (name, expectedText) => {
    await renderReport([HOLDING]);

    await pressButton(name);

    await screen.findByText(/^Copiado/);
    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(expectedText);
  });

  it('asks for an unknown asset class and then shows its code', async () => {
    await renderReport([UNLISTED_HOLDING]);

    await pressButton('Informar a classe de ZZZZ11');
    await selectOption(/^FII/);

    expect(await screen.findByText('Grupo 07 · Código 03')).toBeVisible();
  });

  it('stores a typed CNPJ with the other answers about the ticker', async () => {
    const instrument = buildInstrument({ assetClass: 'fiagro', tradingNames: ['FIAGRO ZZZZ'] });
    const services = await renderReport([UNLISTED_HOLDING, instrument]);

    await submitCnpj('11.222.333/0001-81');

    expect(await screen.findByRole('button', { name: 'Corrigir o CNPJ de ZZZZ11' })).toBeVisible();
    await waitFor(async () =>
      expect(await listServerRecords(services, 'instrument')).toMatchObject([
        { cnpj: '11222333000181', assetClass: 'fiagro', tradingNames: ['FIAGRO ZZZZ'] },
      ]),
    );
  });

  it('refuses a CNPJ with wrong check digits', async () => {
    await renderReport([UNLISTED_HOLDING, buildInstrument()]);

    await submitCnpj('11.222.333/0001-80');

    expect(await screen.findByText('CNPJ inválido. Confira os 14 caracteres.')).toBeOnTheScreen();
  });
});

describe('income and tax', () => {
  it('lists dividends under code 09', async () => {
    await renderReport([buildIncome({ amount: 684_20 })]);

    await selectOption('Rendas');

    expect(screen.getByText('Código 09')).toBeVisible();
    expectRowValue('Valor', 'R$ 684,20');
  });

  it('does not list a BDR dividend as exempt', async () => {
    await renderReport([HOLDING, buildIncome({ ticker: 'AAPL34' })]);

    await selectOption('Rendas');

    expect(screen.queryByText('AAPL34')).toBeNull();
    expect(screen.getAllByText('Nada a declarar nesta ficha.')).toHaveLength(2);
  });

  it("shows a month's result and the tax paid for it", async () => {
    await renderReport([
      ...buildTaxableMonth('2026-08'),
      buildPayment({ taxMonthId: '2026-08', principal: 298_50, fine: 5_00 }),
    ]);

    await selectOption('Meses');

    expectRowValue('Comum · à vista', 'R$ 2.000,00');
    expectRowValue('Imposto pago', 'R$ 298,50');
  });

  it("opens with the previous year's loss", async () => {
    await renderReport(buildSwingTrade('2025-08', { sales: 30_000_00, result: -800_00 }));

    await selectOption('Meses');

    expect(screen.getByText('Prejuízo de anos anteriores')).toBeVisible();
    expectRowValue('Comum', 'R$ 800,00');
  });

  it('warns about tax that is not marked as paid', async () => {
    await renderReport(buildTaxableMonth('2026-08'));

    expect(screen.getByText(/298,50 de imposto a pagar/)).toBeVisible();
  });
});

describe('years', () => {
  it('changes to the current year and says that it is in progress', async () => {
    await renderReport([HOLDING]);

    await pressButton(/^Trocar de ano/);
    await selectOption(/^2027/);

    expect(await screen.findByText('Ano em andamento')).toBeVisible();
  });

  it('has nothing to declare before the first trade', async () => {
    await renderReport([HOLDING], 2025);

    expect(screen.getByText('Nada a declarar em 2025')).toBeVisible();
  });

  it.each(['abc', '2030'])('shows the record-gone state for year %s', async (year) => {
    await renderReport([HOLDING], year);

    expect(screen.getByText('Este registro não existe mais')).toBeVisible();
  });
});

describe('PDF', () => {
  async function sharePdf({ fileSharing }) {
    await pressButton('Compartilhar PDF');
    await waitFor(() => expect(fileSharing.sharePdf).toHaveBeenCalled());
    return fileSharing.sharePdf.mock.calls[0][1];
  }

  it('has the sections of every tab', async () => {
    const html = await sharePdf(await renderReport([HOLDING, buildIncome({ amount: 684_20 })]));

    expect(html).toMatch(/12\.568,00.*684,20.*Renda Variável.*O que fica de fora/s);
  });

  it('writes a company name as text', async () => {
    const instrument = buildInstrument({ companyName: 'A <b>& B' });
    const html = await sharePdf(await renderReport([UNLISTED_HOLDING, instrument]));

    expect(html).toContain('A &lt;b&gt;&amp; B');
  });

  it('reports a file that could not be written', async () => {
    const services = await renderReport([HOLDING]);
    services.fileSharing.sharePdf.mockRejectedValue(new Error('ENOSPC'));

    await sharePdf(services);

    expect(await screen.findByText('Não foi possível gerar o arquivo')).toBeVisible();
  });
});
