import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import { getDarfId } from '@/lib/domain/recordIds';
import { buildDarf, buildPayment, buildTaxpayer } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { buildSwingTrade, buildTaxableMonth } from '@/test/roundTrips';
import { expectRowValue, pressButton, selectDate } from '@/test/screenActions';
import { listServerRecords } from '@/test/serverRecords';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const TAXPAYER = buildTaxpayer({ name: 'Marina Albuquerque', cpf: '52998224725' });

function renderDarf(monthId, records = [TAXPAYER], today = undefined) {
  const trades = buildTaxableMonth(monthId);
  return renderApp({ path: `/darf/${monthId}`, records: [...trades, ...records], today });
}

async function sharePdf({ fileSharing }) {
  fileSharing.sharePdf.mockClear();
  await pressButton('Compartilhar');
  await pressButton(/^PDF/);
  await waitFor(() => expect(fileSharing.sharePdf).toHaveBeenCalled());
  return fileSharing.sharePdf.mock.calls[0][1];
}

describe('a due DARF', () => {
  it('shows code 6015, the period, the due date and the total', async () => {
    await renderDarf('2026-12');

    expectRowValue('Código da receita', '6015');
    expectRowValue('Período de apuração', '31/12/2026');
    expectRowValue('Vencimento', '29/01/2027');
    expectRowValue('Total', 'R$ 298,50');
  });

  it('copies an amount without its currency sign', async () => {
    await renderDarf('2026-12');

    await pressButton(/^Principal/);

    expect(await screen.findByText('Principal copiado')).toBeOnTheScreen();
    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('298,50');
  });

  it('opens Sicalc', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderDarf('2026-12');

    await pressButton(/código de barras ou Pix/);

    expect(openUrl).toHaveBeenCalledWith('https://sicalc.receita.fazenda.gov.br/sicalc/principal');
  });

  it('has no late charges on the due date', async () => {
    await renderDarf('2026-12', [TAXPAYER], '2027-01-29');

    expect(screen.getByText('Pague até 29/01/2027')).toBeVisible();
    expectRowValue('Total', 'R$ 298,50');
  });

  it('shows the payment date after it is marked as paid', async () => {
    await renderDarf('2026-12');

    await pressButton('Marcar como pago');
    await pressButton('Confirmar pagamento');

    expect(await screen.findByText('Pago em 10/01/2027')).toBeVisible();
  });
});

describe('the taxpayer', () => {
  async function submitTaxpayer(name, cpf) {
    await pressButton('Compartilhar');
    await userEvent.paste(await screen.findByLabelText('Nome completo'), name);
    await userEvent.paste(screen.getByLabelText('CPF'), cpf);
    await pressButton('Salvar');
  }

  it('is asked for before the first share, which then continues', async () => {
    await renderDarf('2026-12', []);

    await submitTaxpayer('Marina Albuquerque', '52998224725');

    expect(await screen.findByRole('button', { name: /^PDF/ })).toBeOnTheScreen();
  });

  it('is refused with wrong CPF check digits', async () => {
    await renderDarf('2026-12', []);

    await submitTaxpayer('Marina Albuquerque', '52998224726');

    expect(await screen.findByText('CPF inválido. Confira os 11 dígitos.')).toBeOnTheScreen();
  });

  it('keeps the opening losses', async () => {
    const openingLosses = { swing: 0, dayTrade: 500_00, realEstateFund: 0 };
    const services = await renderDarf('2026-12', [buildTaxpayer({ openingLosses })]);

    await submitTaxpayer('Marina Albuquerque', '529.982.247-25');

    await screen.findByRole('button', { name: /^PDF/ });
    await waitFor(async () =>
      expect(await listServerRecords(services, 'taxpayer')).toMatchObject([
        { cpf: '52998224725', openingLosses },
      ]),
    );
  });
});

describe('a late DARF', () => {
  it('adds the fine and interest of the next business day', async () => {
    await renderDarf('2026-11');

    expect(screen.getByText('Para pagar em 11/01/2027')).toBeVisible();
    expectRowValue('Multa', 'R$ 7,88');
    expectRowValue('Juros', 'R$ 2,98');
    expectRowValue('Total', 'R$ 309,36');
  });

  it('shares an edited fine and the date for which it holds', async () => {
    const services = await renderDarf('2026-11');

    fireEvent.changeText(screen.getByLabelText('Multa'), '10,00');
    const html = await sharePdf(services);

    expect(html).toContain('311,48');
    expect(html).toContain('Multa e juros válidos para pagamento em 11/01/2027.');
  });

  it('replaces an edited fine when the payment date changes', async () => {
    await renderDarf('2026-11');
    fireEvent.changeText(screen.getByLabelText('Multa'), '10,00');

    await selectDate(/^Data do pagamento/, '20/01/2027');

    await waitFor(() => expectRowValue('Multa', 'R$ 16,74'));
  });

  it('names a missing Selic month and refuses to share', async () => {
    await renderDarf('2026-08');

    await pressButton('Compartilhar');

    expect(screen.getByText('Falta a Selic de dezembro de 2026')).toBeVisible();
    expect(screen.getByText('Confira a multa e os juros antes de compartilhar')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^PDF/ })).toBeNull();
  });

  it('shares once the missing interest is typed', async () => {
    const services = await renderDarf('2026-08');

    fireEvent.changeText(screen.getByLabelText('Juros'), '12,34');

    expect(await sharePdf(services)).toContain('370,54');
  });
});

describe('sharing', () => {
  it('writes the name as text', async () => {
    const services = await renderDarf('2026-12', [{ ...TAXPAYER, name: 'Ana <b>& Cia' }]);

    expect(await sharePdf(services)).toContain('Ana &lt;b&gt;&amp; Cia');
  });

  it('stores one record for a slip that is shared twice', async () => {
    const services = await renderDarf('2026-12');

    await sharePdf(services);
    await sharePdf(services);

    await waitFor(async () =>
      expect(await listServerRecords(services, 'darf')).toMatchObject([
        { code: '6015', period: '2026-12-31', dueDate: '2027-01-29', total: 298_50 },
      ]),
    );
  });

  it('captures the image while the form is mounted', async () => {
    const { fileSharing } = await renderDarf('2026-12');
    const captures = [];
    fileSharing.shareImage.mockImplementation((fileName, view) => {
      const totalLabel = screen.queryByText('10 Valor total', { includeHiddenElements: true });
      captures.push({ fileName, hasView: view.current !== null, hasTotal: totalLabel !== null });
    });

    await pressButton('Compartilhar');
    await pressButton(/^Imagem/);

    await waitFor(() =>
      expect(captures).toEqual([{ fileName: 'darf-2026-12.png', hasView: true, hasTotal: true }]),
    );
  });

  it('reports a file that could not be written', async () => {
    const services = await renderDarf('2026-12');
    services.fileSharing.sharePdf.mockRejectedValue(new Error('ENOSPC'));

    await sharePdf(services);

    expect(await screen.findByText('Não foi possível gerar o arquivo')).toBeVisible();
  });

  it('marks the copy of a paid slip as paid', async () => {
    const payment = buildPayment({
      taxMonthId: '2026-12',
      paidAt: '2027-01-04',
      principal: 298_50,
    });
    const services = await renderDarf('2026-12', [TAXPAYER, payment]);

    expect(await sharePdf(services)).toContain('Marcado como pago em 04/01/2027');
  });
});

describe('other months', () => {
  it('charges only the difference when the tax rose after a payment', async () => {
    await renderDarf('2026-12', [buildPayment({ taxMonthId: '2026-12', principal: 200_00 })]);

    expect(screen.getByText('DARF complementar')).toBeVisible();
    expectRowValue('Total', 'R$ 98,50');
  });

  it('warns when the principal changed after a slip was issued', async () => {
    await renderDarf('2026-12', [
      buildDarf({ id: getDarfId('2026-12', 0), taxMonthId: '2026-12' }),
    ]);

    expect(screen.getByText('O valor mudou desde o último DARF')).toBeVisible();
  });

  it('says that the current month can still change', async () => {
    await renderDarf('2027-01');

    expect(screen.getByText('O mês ainda não terminou')).toBeVisible();
  });

  it('has no slip for an exempt month', async () => {
    const records = buildSwingTrade('2026-12', { sales: 18_000_00, result: 2_000_00 });
    await renderApp({ path: '/darf/2026-12', records });

    expect(screen.getByText('Nenhum imposto a pagar neste mês')).toBeVisible();
  });

  it('shows the record-gone state for an invalid month', async () => {
    await renderApp({ path: '/darf/2026-13' });

    expect(screen.getByText('Este registro não existe mais')).toBeVisible();
  });
});
