import { PURCHASE_NOTE, SALE_NOTE, THREE_TRADE_ROWS } from '@/test/importFixtures';
import { buildNotePdf } from '@/test/notePdf/buildNotePdf';
import { buildTradesSheet } from '@/test/sheets/buildSheets';

import { submitCredentials } from '../support/accountActions';
import { chooseFiles } from '../support/chooseFiles';
import { createCredentials, expect, test } from '../support/fixtures';
import { openTab, pressButton } from '../support/pageActions';

test('a new investor imports a note and a spreadsheet and gets the DARF', async ({ page }) => {
  const findButton = (name: RegExp) => page.getByRole('button', { name });

  await test.step('create an account', async () => {
    await page.goto('/');
    await submitCredentials(page, 'Criar conta', createCredentials());
    await expect(page.getByText('Nenhuma operação ainda')).toBeVisible();
  });

  await test.step('import the notes', async () => {
    await pressButton(page, 'Importar');
    const pdf = await buildNotePdf([PURCHASE_NOTE, SALE_NOTE]);
    await chooseFiles(page, 'Nota de corretagem', { 'notas.pdf': pdf });
    await pressButton(page, 'Importar 3 operações');
    await pressButton(page, 'Ver carteira');
  });

  await test.step('import the spreadsheet', async () => {
    await pressButton(page, 'Importar');
    const spreadsheet = buildTradesSheet(THREE_TRADE_ROWS);
    await chooseFiles(page, 'Planilha da B3', { 'negociacao.xlsx': spreadsheet });
    await pressButton(page, 'Importar 3 operações');
    await pressButton(page, 'Ver carteira');
  });

  await test.step('see the positions', async () => {
    await expect(findButton(/^PETR4/)).toContainText('200 ações');
    await expect(findButton(/^VALE3/)).toContainText('100 ações');
    await expect(findButton(/^WEGE3/)).toContainText('150 ações');
    await expect(findButton(/^ITSA4/)).toContainText('500 ações');
  });

  await test.step("see the month's tax", async () => {
    await openTab(page, 'Impostos');
    // 15% of the R$ 2.393,52 gain, less the R$ 1,20 that the note withheld.
    await expect(findButton(/^Dezembro/)).toContainText('R$ 357,83');
  });

  await test.step('open the DARF', async () => {
    await pressButton(page, 'Gerar DARF');
    await expect(findButton(/^Código da receita/)).toContainText('6015');
    await expect(findButton(/^Período de apuração/)).toContainText('31/12/2026');
    await expect(findButton(/^Vencimento/)).toContainText('29/01/2027');
    await expect(findButton(/^Total/)).toContainText('R$ 357,83');
  });
});
