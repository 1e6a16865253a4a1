import { act, fireEvent, screen } from '@testing-library/react-native';

import { serializeExport } from '@/lib/domain/export/exportFile';
import type { SyncRecord } from '@/lib/domain/records';
import { createImportId } from '@/lib/import/importId';
import { buildPortfolio, buildPurchase, buildRecordSet } from '@/test/builders';
import { createPickedFile } from '@/test/importer';
import { PURCHASE_NOTE, SALE_NOTE, THREE_TRADE_ROWS } from '@/test/importFixtures';
import { EMPTY_HISTORY_TEXT, openImport } from '@/test/importScreen';
import { buildNotePdf, renderPdf } from '@/test/notePdf/buildNotePdf';
import { fillField, findHeading, pressButton, selectOption } from '@/test/screenActions';
import { buildTradesSheet } from '@/test/sheets/buildSheets';

const TRADES_SHEET = buildTradesSheet(THREE_TRADE_ROWS);

async function importTradesSheet(records: SyncRecord[] = []) {
  const importScreen = await openImport(records);
  await importScreen.pickFiles(TRADES_SHEET);
  await pressButton('Importar 3 operações');
  await findHeading('3 operações importadas');
  return importScreen;
}

describe('choosing files', () => {
  it('changes nothing when the picker is cancelled', async () => {
    const { pickFiles, services } = await openImport();

    await pickFiles();

    expect(services.filePicker.pickFiles).toHaveBeenCalledTimes(1);
    expect(screen.getByText(EMPTY_HISTORY_TEXT)).toBeOnTheScreen();
  });

  it('reports a picker failure', async () => {
    const { services } = await openImport();
    services.filePicker.pickFiles.mockRejectedValue(new Error('The provider is unavailable'));

    await pressButton(/Planilha da B3/);

    expect(await screen.findByText(/Não foi possível abrir os arquivos/)).toBeOnTheScreen();
  });

  it('says where to get the spreadsheets', async () => {
    await openImport();

    await pressButton('Onde encontro esses arquivos');
    await selectOption('Planilha');

    expect(screen.getByText(/investidor\.b3\.com\.br/)).toBeOnTheScreen();
  });

  it('saves the trades in the chosen portfolio', async () => {
    const portfolio = buildPortfolio({ name: 'Dividendos' });
    const { pickFiles, getSavedRecords } = await openImport([portfolio]);
    await pressButton('Carteira de destino, Principal');
    await selectOption('Dividendos');

    await pickFiles(TRADES_SHEET);
    await pressButton('Importar 3 operações');
    await findHeading('3 operações importadas');

    const { trade } = await getSavedRecords();
    expect(new Set(trade.map(({ portfolioId }) => portfolioId))).toEqual(new Set([portfolio.id]));
  });
});

describe('reading files', () => {
  it('returns to the sources on cancel and ignores the late result', async () => {
    const { services } = await openImport();
    let resolveBytes: (bytes: Uint8Array) => void;
    const bytes = new Promise<Uint8Array>((resolve) => (resolveBytes = resolve));
    const slowFile = { ...createPickedFile(TRADES_SHEET), readBytes: () => bytes };
    services.filePicker.pickFiles.mockResolvedValue([slowFile]);
    await pressButton(/Planilha da B3/);
    await findHeading('Lendo o arquivo');

    await pressButton('Cancelar');
    await act(async () => resolveBytes(TRADES_SHEET));

    expect(screen.getByText(EMPTY_HISTORY_TEXT)).toBeOnTheScreen();
  });

  it('asks again after a wrong password', async () => {
    const { pickFiles } = await openImport();
    await pickFiles(await buildNotePdf([PURCHASE_NOTE], { password: '123' }));

    await fillField('Senha do PDF', '999');
    await pressButton('Abrir arquivo');

    expect(await screen.findByText(/Senha incorreta/)).toBeOnTheScreen();
  });

  it('opens every file of the pick with one password', async () => {
    const { pickFiles } = await openImport();
    await pickFiles(
      await buildNotePdf([PURCHASE_NOTE], { password: '123' }),
      await buildNotePdf([SALE_NOTE], { password: '123' }),
    );

    await fillField('Senha do PDF', '123');
    await pressButton('Abrir arquivo');

    expect(await findHeading('3 operações novas')).toBeOnTheScreen();
  });

  it('names the cause for a skipped protected file', async () => {
    const { pickFiles } = await openImport();
    await pickFiles(await buildNotePdf([PURCHASE_NOTE], { password: '123' }));

    await pressButton('Pular este arquivo');

    expect(await screen.findByText(/O PDF tem senha, e ela não foi informada/)).toBeOnTheScreen();
  });

  it('keeps a good file importable beside a scanned one', async () => {
    const { pickFiles } = await openImport();

    await pickFiles(await renderPdf([[]]), TRADES_SHEET);

    expect(await screen.findByText(/imagem digitalizada/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Importar 3 operações' })).toBeEnabled();
  });
});

describe('confirming', () => {
  it('adds the three trades of a spreadsheet and updates the positions', async () => {
    const { getSavedRecords } = await importTradesSheet();

    expect((await getSavedRecords()).trade).toHaveLength(3);
    expect(screen.getByText('Quantidade 0 → 150')).toBeOnTheScreen();
    expect(screen.getByText('Quantidade 0 → 500')).toBeOnTheScreen();
  });

  it('shows the realised result', async () => {
    await importTradesSheet();

    expect(screen.getByText('+R$ 200,00')).toBeOnTheScreen();
  });

  it('marks every trade of a note imported twice as duplicate and saves none', async () => {
    const pdf = await buildNotePdf([PURCHASE_NOTE]);
    const { pickFiles, getSavedRecords } = await openImport();
    await pickFiles(pdf);
    await pressButton('Importar 2 operações');
    await pressButton('Importar mais');

    await pickFiles(pdf);

    await findHeading('Nada novo para importar');
    expect(screen.getAllByText('Duplicada')).toHaveLength(2);
    expect(screen.queryByRole('button', { name: /^Importar/ })).toBeNull();
    expect((await getSavedRecords()).trade).toHaveLength(2);
  });

  it('saves nothing when the review is cancelled', async () => {
    const { pickFiles, getSavedRecords } = await openImport();
    await pickFiles(TRADES_SHEET);
    await findHeading('3 operações novas');

    await pressButton('Cancelar');

    expect((await getSavedRecords()).trade).toEqual([]);
  });

  it('saves once on a double tap', async () => {
    const { pickFiles, saveRecords } = await openImport();
    await pickFiles(TRADES_SHEET);
    const button = await screen.findByRole('button', { name: 'Importar 3 operações' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await findHeading('3 operações importadas');
    expect(saveRecords).toHaveBeenCalledTimes(1);
  });

  it('keeps the review for a retry when the save fails', async () => {
    const { pickFiles, saveRecords } = await openImport();
    await pickFiles(TRADES_SHEET);
    saveRecords.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressButton('Importar 3 operações');
    await screen.findByText('Não foi possível salvar');
    await pressButton('Importar 3 operações');

    expect(await findHeading('3 operações importadas')).toBeOnTheScreen();
  });

  it('points to the opening balance after a sale with no purchase', async () => {
    const { pickFiles } = await openImport();
    await pickFiles(buildTradesSheet([{ ticker: 'VALE3', side: 'sell' }]));

    await pressButton('Importar 1 operação');

    expect(await screen.findByText('Venda sem compra anterior: VALE3')).toBeOnTheScreen();
  });

  it('points to a future that is left open past its expiry', async () => {
    const { pickFiles } = await openImport();
    const row = {
      market: 'Futuro',
      ticker: 'WINJ25',
      quantity: 1,
      unitPrice: 125_000,
      amount: 25_000,
    };
    await pickFiles(buildTradesSheet([row]));

    await pressButton('Importar 1 operação');

    expect(await screen.findByText(/WINJ25.*venc/)).toBeOnTheScreen();
  });

  it('points to earlier months with unpaid tax', async () => {
    const { pickFiles } = await openImport([
      buildPurchase('2025-01-10', 1000, 2000, { ticker: 'PETR4' }),
    ]);
    await pickFiles(buildTradesSheet([{ side: 'sell', quantity: 1000, unitPrice: 30 }]));

    await pressButton('Importar 1 operação');

    expect(await screen.findByText('1 mês anterior com imposto em aberto')).toBeOnTheScreen();
  });

  it('restores a backup after warning that it cannot be undone', async () => {
    const purchase = buildPurchase('2026-03-02', 100, 1000);
    const { pickFiles, getSavedRecords } = await openImport();
    await pickFiles(serializeExport(buildRecordSet([purchase]), new Date('2027-01-09')));
    await screen.findByText('A restauração não pode ser desfeita');

    await pressButton('Restaurar 1 registro');

    await findHeading('1 registro restaurado');
    expect((await getSavedRecords()).trade).toMatchObject([{ id: purchase.id }]);
  });
});

describe('history', () => {
  it('undoes an import after a confirmation', async () => {
    const { getSavedRecords } = await importTradesSheet();
    await pressButton('Importar mais');

    await pressButton(/^Desfazer a importação de/);
    await pressButton('Desfazer importação');

    await screen.findByText('Importação desfeita');
    expect((await getSavedRecords()).trade).toEqual([]);
  });

  it('warns that undoing an earlier import removes the trades that later ones repeated', async () => {
    const earlierTrade = buildPurchase('2025-03-10', 100, 10_00, {
      source: 'b3sheet',
      importId: createImportId(new Date('2025-04-01T12:00:00Z')),
    });
    await importTradesSheet([earlierTrade]);
    await pressButton('Importar mais');

    await pressButton(/^Desfazer a importação de 01\/04\/2025/);

    expect(await screen.findByText('Importações mais novas podem perder dados')).toBeVisible();
  });

  it('keeps the import when the confirmation is cancelled', async () => {
    const { getSavedRecords } = await importTradesSheet();
    await pressButton('Importar mais');

    await pressButton(/^Desfazer a importação de/);
    await pressButton('Cancelar');

    expect((await getSavedRecords()).trade).toHaveLength(3);
  });
});
