import type { Page } from '@playwright/test';

import { getDarfId } from '@/lib/domain/recordIds';
import { buildDarf, buildPayment, buildSale, buildTaxpayer } from '@/test/builders';
import { buildSwingTrade, buildTaxableMonth } from '@/test/roundTrips';

import { downloadFile, printDownload, readDownload } from '../support/downloads';
import { expect, openApp, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';
import { captureScreen } from '../support/screenshot';

const TAXPAYER = buildTaxpayer({
  name: 'Marina Albuquerque',
  cpf: '52998224725',
  phone: '(11) 91234-5678',
});

async function openDarf(page: Page, monthId: string, expectedText: string) {
  await page.goto(`/darf/${monthId}`);
  await expect(page.getByText(expectedText).first()).toBeVisible();
}

test('due DARF', async ({ page }) => {
  await openApp(page, '/darf/2026-12', buildTaxableMonth('2026-12'));
  await captureScreen(page, 'darf-no-taxpayer', { height: 1400 });

  await pressButton(page, 'Compartilhar');
  await page.getByLabel('Nome completo').fill('Marina Albuquerque');
  await page.getByLabel('CPF', { exact: true }).fill('52998224726');
  await pressButton(page, 'Salvar');
  await captureScreen(page, 'darf-taxpayer-sheet');

  await page.getByLabel('CPF', { exact: true }).fill('52998224725');
  await pressButton(page, 'Salvar');
  await expect(page.getByText('Para imprimir ou guardar')).toBeVisible();
  await captureScreen(page, 'darf-share-sheet');

  await printDownload(page, await downloadFile(page, /^PDF/), 'screenshots/darf-export.pdf');
  await captureScreen(page, 'darf');

  await pressButton(page, 'Marcar como pago');
  await pressButton(page, 'Confirmar pagamento');
  await expect(page.getByText('Pago em 10/01/2027')).toBeVisible();
  await expect(page.getByText('Pagamento registrado')).toBeHidden();
  await captureScreen(page, 'darf-paid');
});

test('late DARF', async ({ page }) => {
  const records = [TAXPAYER, ...buildTaxableMonth('2026-08'), ...buildTaxableMonth('2026-11')];
  await openApp(page, '/darf/2026-11', records);
  await captureScreen(page, 'darf-late', { height: 1200 });

  await page.emulateMedia({ colorScheme: 'dark' });
  await pressButton(page, 'Compartilhar');
  await (await downloadFile(page, /^Imagem/)).saveAs('screenshots/darf-export.png');

  await openDarf(page, '2026-08', 'Falta a Selic');
  await captureScreen(page, 'darf-missing-selic', { height: 1200 });
});

test('further, open and untaxed months', async ({ page }) => {
  await openApp(page, '/darf/2026-12', [
    TAXPAYER,
    ...buildSwingTrade('2026-11', { sales: 30_000_00, result: 50_00 }),
    ...buildTaxableMonth('2026-12'),
    buildPayment({ taxMonthId: '2026-12', paidAt: '2027-01-04', principal: 200_00 }),
    ...buildTaxableMonth('2027-01'),
    buildSale('2027-01-07', 10, 60_00, { ticker: 'VALE3' }),
    buildDarf({
      id: getDarfId('2027-01', 0),
      taxMonthId: '2027-01',
      createdAt: '2027-01-06T15:00:00.000Z',
    }),
  ]);
  await captureScreen(page, 'darf-further');

  await openDarf(page, '2027-01', 'O mês ainda não terminou');
  await captureScreen(page, 'darf-open-month');

  await openDarf(page, '2026-11', 'Nenhum imposto a pagar');
  await captureScreen(page, 'darf-nothing-to-pay');
});

test('long name and large amount', async ({ page }) => {
  await openApp(page, '/darf/2026-11', [
    {
      ...TAXPAYER,
      name: 'Maria Aparecida dos Santos Albuquerque de Vasconcelos & Bragança <Neta>',
    },
    ...buildSwingTrade('2026-11', { sales: 700_000_000_00, result: 600_000_000_00 }),
  ]);
  await captureScreen(page, 'darf-narrow', { width: 320, height: 1300 });

  await pressButton(page, 'Compartilhar');
  await (await downloadFile(page, /^Imagem/)).saveAs('screenshots/darf-export-long.png');
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('month with two payments', async ({ page }) => {
    await openApp(page, '/darf/2026-12', [
      TAXPAYER,
      ...buildTaxableMonth('2026-12'),
      buildPayment({ taxMonthId: '2026-12', paidAt: '2027-01-04', principal: 200_00 }),
      buildPayment({ taxMonthId: '2026-12', paidAt: '2027-01-08', principal: 98_50 }),
    ]);
    await expect(page.getByText('Paid on 08/01/2027')).toBeVisible();
    await captureScreen(page, 'darf-two-payments-english', { height: 1000 });

    await pressButton(page, 'Share');
    const html = await readDownload(await downloadFile(page, /^PDF/));
    expect(html).toContain('Marcado como pago em 08/01/2027');
  });
});
