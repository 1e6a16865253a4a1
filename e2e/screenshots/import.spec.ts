import type { Page } from '@playwright/test';

import { serializeExport } from '@/lib/domain/export/exportFile';
import { buildPurchase, buildRecordSet } from '@/test/builders';
import { generateLedger } from '@/test/generateLedger';
import {
  AMBIGUOUS_NAME_NOTE,
  MOVEMENT_ROWS,
  PURCHASE_NOTE,
  SALE_NOTE,
  SETTLEMENT_ONLY_NOTE,
  THREE_TRADE_ROWS,
  UNKNOWN_NAME_NOTE,
} from '@/test/importFixtures';
import { buildNotePdf, layOutNote, renderPdf } from '@/test/notePdf/buildNotePdf';
import { buildMovementsSheet, buildTradesSheet } from '@/test/sheets/buildSheets';

import { chooseFiles } from '../support/chooseFiles';
import { expect, openApp, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';
import { captureScreen } from '../support/screenshot';

const LONG_FILE_NAME = 'NotaNegociacao-1234567-01-11-2026-31-12-2026-segunda-via (1).pdf';

async function captureAfter(page: Page, text: string, name: string, size = {}) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `import-${name}`, size);
}

test('notes, from choosing to undoing', async ({ page }) => {
  const files = { 'notas-2026.pdf': await buildNotePdf([PURCHASE_NOTE, SALE_NOTE]) };
  await openApp(page, '/import');
  await captureAfter(page, 'Nota de corretagem', 'choose');
  await pressButton(page, 'Onde encontro esses arquivos');
  await page.getByRole('radio', { name: 'Planilha' }).click();
  await captureAfter(page, 'Área do Investidor', 'guide');
  await pressButton(page, 'Entendi');

  await chooseFiles(page, 'Nota de corretagem', files);
  await captureAfter(page, 'operações novas', 'review-notes');
  await pressButton(page, 'Importar 3 operações');
  await captureAfter(page, 'operações importadas', 'done');

  await pressButton(page, 'Importar mais');
  await chooseFiles(page, 'Nota de corretagem', files);
  await captureAfter(page, 'Nada novo para importar', 'nothing-new');
  await pressButton(page, 'Cancelar');
  await captureAfter(page, 'Importada em', 'history');
  await pressButton(page, /^Desfazer a importação de/);
  await captureAfter(page, 'Desfazer esta importação?', 'undo');
});

test('reading, passwords and errors', async ({ page }) => {
  const longPdf = await buildNotePdf(Array.from({ length: 400 }, () => PURCHASE_NOTE));
  const years = [2020, 2021, 2022, 2023, 2024, 2025, 2026];
  const unbalancedPages = layOutNote(PURCHASE_NOTE).map((texts) =>
    texts.map((item) => (item.text === '6.120,00' ? { ...item, text: '6.720,00' } : item)),
  );
  await openApp(page, '/import');
  await chooseFiles(page, 'Nota de corretagem', {
    'nota-dezembro.pdf': await buildNotePdf([SALE_NOTE]),
    ...Object.fromEntries(years.map((year) => [`notas-${year}.pdf`, longPdf])),
  });
  await captureAfter(page, 'de 400', 'read');
  await page.goto('/import');

  await chooseFiles(page, 'Nota de corretagem', {
    [LONG_FILE_NAME]: await buildNotePdf([PURCHASE_NOTE], { password: '123' }),
    'notas-2026.pdf': await renderPdf([...layOutNote(SALE_NOTE), ...unbalancedPages]),
    'digitalizada.pdf': await renderPdf([[]]),
  });
  await captureAfter(page, 'PDF protegido por senha', 'password');
  await page.getByLabel('Senha do PDF').fill('999');
  await pressButton(page, 'Abrir arquivo');
  await captureAfter(page, 'Senha incorreta', 'password-wrong', { width: 320 });
  await pressButton(page, 'Pular este arquivo');
  await captureAfter(page, 'operação nova', 'review-errors', { height: 1100 });
  await pressButton(page, 'Importar 1 operação');
  await captureAfter(page, 'Venda sem compra anterior', 'done-follow-ups');

  await pressButton(page, 'Importar mais');
  await chooseFiles(page, 'Planilha da B3', { 'orcamento.csv': 'Mês;Gasto\njaneiro;10' });
  await captureAfter(page, 'Nada foi importado', 'unreadable');
});

test('questions and replacements', async ({ page }) => {
  await openApp(page, '/import', [buildPurchase('2026-11-03', 1000, 2700, { ticker: 'PETR4' })]);
  await chooseFiles(page, 'Nota de corretagem', {
    'novembro.pdf': await buildNotePdf([PURCHASE_NOTE]),
    [LONG_FILE_NAME]: await buildNotePdf([UNKNOWN_NAME_NOTE, AMBIGUOUS_NAME_NOTE]),
  });
  await captureAfter(page, 'Perguntas', 'questions', { height: 1700 });
  await pressButton(page, 'Informar código');
  await page.getByRole('textbox', { name: 'Ativo' }).fill('pazl11');
  await captureAfter(page, 'Código do ativo', 'ticker-sheet');
  await pressButton(page, 'Confirmar');
  await captureAfter(page, 'Qual é a classe de PAZL11?', 'class-question', { width: 320 });
  await pressButton(page, 'Cancelar');
  await captureAfter(page, 'Descartar esta importação?', 'discard');
});

test('spreadsheets and proposals', async ({ page }) => {
  await openApp(page, '/import');
  await chooseFiles(page, 'Planilha da B3', {
    'negociacao-2026.xlsx': buildTradesSheet(THREE_TRADE_ROWS),
    'movimentacao-2026.xlsx': buildMovementsSheet(Object.values(MOVEMENT_ROWS)),
  });
  await captureAfter(page, 'Eventos', 'proposals', { height: 1800 });
  await pressButton(page, /^Informe o custo atribuído/);
  await captureAfter(page, 'Ajustar evento', 'proposal-bonus');
  await pressButton(page, 'Aplicar');
  await pressButton(page, /^Informe o ativo que você tinha/);
  await pressButton(page, 'Aplicar');
  await captureAfter(page, 'Ativo que você tinha', 'proposal-merger');
});

test('large amounts on a narrow phone, and a backup', async ({ page }) => {
  const largeRow = { ticker: 'PETR4', quantity: 1_010_101, date: '2026-03-02' };
  const rows = [
    { ...largeRow, unitPrice: 9.9 },
    { ...largeRow, unitPrice: 99, side: 'sell' as const, date: '2026-04-02' },
    ...Array.from({ length: 40 }, () => ({ ...largeRow, ticker: 'VALE3', date: '2026-05-04' })),
  ];
  const records = generateLedger({ profile: 'buyAndHold', tradeCount: 300, seed: 1 });
  await openApp(page, '/import');
  await captureAfter(page, 'Nota de corretagem', 'choose-narrow', { width: 320 });
  await chooseFiles(page, 'Planilha da B3', { 'negociacao.xlsx': buildTradesSheet(rows) });
  await captureAfter(page, 'operações novas', 'review-narrow', { width: 320, height: 1300 });
  await pressButton(page, 'Importar 42 operações');
  await captureAfter(page, 'operações importadas', 'done-narrow', { width: 320 });

  await pressButton(page, 'Importar mais');
  await chooseFiles(page, 'Restaurar backup', {
    'darfeito-2027-01-09.json': serializeExport(buildRecordSet(records), new Date('2027-01-09')),
  });
  await captureAfter(page, 'Backup do Darfeito', 'restore');
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('a spreadsheet that a note partly covers', async ({ page }) => {
    const date = PURCHASE_NOTE.tradeDate;
    const sheet = buildTradesSheet([
      { date, ticker: 'PETR4', quantity: 1200, unitPrice: 27 },
      { date, ticker: 'VALE3', quantity: 100, unitPrice: 61.2 },
    ]);
    await openApp(page, '/import');
    await captureAfter(page, 'Brokerage note', 'choose-english');
    await chooseFiles(page, 'B3 spreadsheet', {
      'negociacao.xlsx': sheet,
      'notas.pdf': await buildNotePdf([PURCHASE_NOTE, SETTLEMENT_ONLY_NOTE]),
    });
    await captureAfter(page, 'new trades', 'review-english', { height: 1450 });
  });
});
