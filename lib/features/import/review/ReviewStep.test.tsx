import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectCountedTrades } from '@/lib/domain/trades/countedTrades';
import { buildPurchase } from '@/test/builders';
import {
  AMBIGUOUS_NAME_NOTE,
  MOVEMENT_ROWS,
  PURCHASE_NOTE,
  SETTLEMENT_ONLY_NOTE,
  THREE_TRADE_ROWS,
  UNKNOWN_NAME_NOTE,
} from '@/test/importFixtures';
import { EMPTY_HISTORY_TEXT, openImport } from '@/test/importScreen';
import { buildNotePdf } from '@/test/notePdf/buildNotePdf';
import {
  fillField,
  findHeading,
  pressButton,
  selectOption,
  toggleSwitch,
} from '@/test/screenActions';
import {
  buildMovementsSheet,
  buildTradesSheet,
  type MovementRowInput,
} from '@/test/sheets/buildSheets';

const HOLDINGS = [
  buildPurchase('2026-10-05', 150, 4000, { ticker: 'WEGE3' }),
  buildPurchase('2026-10-05', 500, 1000, { ticker: 'ITSA4' }),
  buildPurchase('2026-10-05', 150, 900, { ticker: 'BRML3' }),
];

async function confirmImport() {
  await pressButton(/^Importar \d/);
  await screen.findByText('Resultado realizado');
}

async function reviewMovements(rows: MovementRowInput[], records = HOLDINGS) {
  const importScreen = await openImport(records);
  await importScreen.pickFiles(buildMovementsSheet(rows));
  return importScreen;
}

async function answerAmbiguousName() {
  const importScreen = await openImport();
  await importScreen.pickFiles(await buildNotePdf([AMBIGUOUS_NAME_NOTE]));
  await selectOption('GOGL34');
  return importScreen;
}

describe('notes and spreadsheets', () => {
  it("shows a note's number, date and fees", async () => {
    const { pickFiles } = await openImport();

    await pickFiles(await buildNotePdf([PURCHASE_NOTE]));

    expect(await screen.findByText('Nº 1001 · 03/11/2026')).toBeOnTheScreen();
    expect(screen.getByText('R$ 9,93')).toBeOnTheScreen();
  });

  it('explains the skipped line and the unused fees of a note with no trades', async () => {
    const { pickFiles } = await openImport();
    await pickFiles(await buildNotePdf([SETTLEMENT_ONLY_NOTE]));

    expect(await screen.findByText(/Ajuste diário de posição/)).toBeOnTheScreen();
    expect(screen.getByText(/fica fora do imposto/)).toBeOnTheScreen();
  });

  it("shows a future's price in points", async () => {
    const { pickFiles } = await openImport();

    await pickFiles(
      buildTradesSheet([
        { market: 'Futuro', ticker: 'WING27', quantity: 1, unitPrice: 125_000, amount: 25_000 },
      ]),
    );

    expect(await screen.findByText(/^Compra · 1 × 125\.000\s[a-z]/)).toBeOnTheScreen();
  });

  it('says that a spreadsheet has no fees', async () => {
    const { pickFiles } = await openImport();

    await pickFiles(buildTradesSheet(THREE_TRADE_ROWS));

    expect(await screen.findByText('A planilha não traz custos')).toBeOnTheScreen();
  });

  it('renders only the visible part of a long spreadsheet', async () => {
    const { pickFiles } = await openImport();
    await pickFiles(buildTradesSheet(Array.from({ length: 2000 }, () => ({ ticker: 'PETR4' }))));

    await pressButton('Mostrar mais 1.992');

    const rowCount = screen.getAllByText('PETR4').length;
    expect(rowCount).toBeGreaterThan(8);
    expect(rowCount).toBeLessThan(200);
  });

  it.each([
    { action: 'replaces a typed trade by default', isKept: false, countedTradeCount: 2 },
    { action: 'keeps a typed trade when switched off', isKept: true, countedTradeCount: 3 },
  ])('$action', async ({ isKept, countedTradeCount }) => {
    const manualTrade = buildPurchase('2026-11-03', 1000, 2700, { ticker: 'PETR4' });
    const { pickFiles, getSavedRecords } = await openImport([manualTrade]);
    await pickFiles(await buildNotePdf([PURCHASE_NOTE]));

    if (isKept) await toggleSwitch(/Substituir PETR4/);
    await confirmImport();

    const { trade, note } = await getSavedRecords();
    expect(selectCountedTrades(trade, note)).toHaveLength(countedTradeCount);
  });
});

describe('questions', () => {
  it('cannot import a file with an unanswered question', async () => {
    const { pickFiles } = await openImport();

    await pickFiles(await buildNotePdf([UNKNOWN_NAME_NOTE]));

    expect(await screen.findByRole('button', { name: 'Responda para importar' })).toBeDisabled();
  });

  it('saves the typed ticker and the class of an unknown name', async () => {
    const { pickFiles, getSavedRecords } = await openImport();
    await pickFiles(await buildNotePdf([UNKNOWN_NAME_NOTE]));

    await pressButton('Informar código');
    await fillField('Ativo', 'pazl11');
    await pressButton('Confirmar');
    await selectOption('FII');
    await confirmImport();

    const { instrument } = await getSavedRecords();
    expect(instrument).toMatchObject([{ id: 'PAZL11', assetClass: 'fii' }]);
  });

  it('saves the chosen ticker of an ambiguous name', async () => {
    const { getSavedRecords } = await answerAmbiguousName();

    await confirmImport();

    expect((await getSavedRecords()).trade).toMatchObject([{ ticker: 'GOGL34' }]);
  });

  it('names the file that was left out for lack of an answer', async () => {
    const { pickFiles } = await openImport();
    await pickFiles(await buildNotePdf([PURCHASE_NOTE]), await buildNotePdf([UNKNOWN_NAME_NOTE]));

    await confirmImport();

    expect(screen.getByText(/1 arquivo ficou de fora/)).toBeOnTheScreen();
    expect(screen.getByText('arquivo-1')).toBeOnTheScreen();
  });

  it('discards the answers on cancel only after a confirmation', async () => {
    await answerAmbiguousName();

    await pressButton('Cancelar');
    await pressButton('Descartar');

    expect(screen.getByText(EMPTY_HISTORY_TEXT)).toBeOnTheScreen();
  });

  it('asks before navigation discards the answers', async () => {
    await answerAmbiguousName();

    act(() => router.replace('/'));

    expect(await screen.findByText('Descartar alterações?')).toBeOnTheScreen();
  });
});

describe('Movimentação', () => {
  it('omits a proposal that is switched off', async () => {
    const { getSavedRecords } = await reviewMovements([
      MOVEMENT_ROWS.dividend,
      MOVEMENT_ROWS.split,
    ]);

    await toggleSwitch(/WEGE3/);
    await confirmImport();

    const { corporateAction, income } = await getSavedRecords();
    expect(corporateAction).toEqual([]);
    expect(income).toMatchObject([{ ticker: 'ITSA4', amount: 10_000 }]);
  });

  it("saves a bonus's typed cost", async () => {
    const { getSavedRecords } = await reviewMovements([MOVEMENT_ROWS.bonus]);

    await pressButton(/Informe o custo atribuído/);
    await fillField('Custo atribuído por ação', '13,5512');
    await pressButton('Aplicar');
    await screen.findByText(/R\$ 13,5512 por unidade/);
    await confirmImport();

    expect((await getSavedRecords()).corporateAction).toMatchObject([{ unitAmount: '13.5512' }]);
  });

  it("derives a merger's ratio from the typed ticker", async () => {
    await reviewMovements([MOVEMENT_ROWS.merger]);

    await pressButton(/Informe o ativo que você tinha/);
    await fillField('Ativo que você tinha', 'BRML3');
    await pressButton('Aplicar');

    expect(await screen.findByText('15/12/2026 · 5 para 2')).toBeOnTheScreen();
  });

  it('refuses a ratio with one term', async () => {
    await reviewMovements([MOVEMENT_ROWS.split]);

    await pressButton('Ajustar');
    await fillField('Passa a ter', '');
    await pressButton('Aplicar');

    expect(await screen.findByText('Informe um número maior que zero.')).toBeOnTheScreen();
  });

  it('asks for the trades first when an event has no position', async () => {
    await reviewMovements([MOVEMENT_ROWS.split], []);

    expect(await screen.findByText(/Importe as operações antes/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Importar 0 lançamentos' })).toBeDisabled();
  });

  it('lists the skipped rows under their reason', async () => {
    await reviewMovements([MOVEMENT_ROWS.settlement]);
    await findHeading('Nada novo para importar');

    await pressButton(/Liquidação de compra ou venda/);

    expect(screen.getByText('Transferência - Liquidação · WEGE3 - WEG S/A')).toBeOnTheScreen();
  });
});
