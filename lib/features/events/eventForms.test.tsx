import { screen, userEvent } from '@testing-library/react-native';

import type { SyncRecord } from '@/lib/domain/records';
import { buildCorporateAction, buildIncome, buildPurchase } from '@/test/builders';
import { failNextSave } from '@/test/failNextSave';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton, selectDate, selectOption } from '@/test/screenActions';

const PURCHASE = buildPurchase('2026-01-05', 1000, 10_00);
const SPLIT = buildCorporateAction({ date: '2026-02-02', ratioFrom: 1, ratioTo: 2 });

async function openFromPosition(buttonName: string | RegExp, records: SyncRecord[] = []) {
  await renderApp({ path: '/position/PETR4', records: [PURCHASE, ...records] });
  await pressButton(buttonName);
}

async function startAction(typeName: RegExp, date: string, records: SyncRecord[] = []) {
  await openFromPosition('Adicionar evento', records);
  await pressButton(typeName);
  await selectDate(/^Data (ex|do leilão)/, date);
}

async function confirmDeletion(label: string) {
  await pressButton(label);
  await screen.findByRole('button', { name: 'Cancelar' });
  const confirmButton = screen.getAllByRole('button', { name: label }).pop();
  if (confirmButton) await userEvent.press(confirmButton);
}

describe('corporate action form', () => {
  it('saves a split into the history', async () => {
    await startAction(/^Desdobramento/, '02/02/2026');
    await fillField('Passa a ter', '1,5');

    await pressButton('Salvar');

    expect(
      await screen.findByRole('button', { name: /Desdobramento · 2 para 3/ }),
    ).toHaveTextContent(/Qtd\. 1\.500/);
  });

  it("previews a bonus's exempt income", async () => {
    await startAction(/^Bonificação/, '02/02/2026');

    await fillField('Você ganha', '30');
    await fillField('Custo atribuído por ação', '5');

    expect(await screen.findByText('1.000 → 1.300')).toBeVisible();
    expect(screen.getByText('R$ 1.500,00')).toBeVisible();
  });

  it("previews a conversion's new ticker", async () => {
    await startAction(/^Incorporação/, '02/02/2026');

    await fillField('Novo ativo', 'VBBR3');

    expect(await screen.findByText('0 → 1.000')).toBeVisible();
  });

  it('previews the cost that a spin-off transfers', async () => {
    await startAction(/^Cisão/, '02/02/2026');

    await fillField('Novo ativo', 'VBBR3');
    await fillField('Você recebe', '0,5');
    await fillField('Parte do custo transferida', '12,5');

    expect(await screen.findByText('R$ 0,00 → R$ 1.250,00')).toBeVisible();
  });

  it('previews the average after a capital return', async () => {
    await startAction(/^Amortização/, '02/02/2026');

    await fillField('Valor por cota ou ação', '0,755');

    expect(await screen.findByText('R$ 10,00 → R$ 9,245')).toBeVisible();
  });

  it("previews the result of a fraction's auction", async () => {
    const reverseSplit = buildCorporateAction({ date: '2026-02-02', ratioFrom: 3, ratioTo: 1 });
    await startAction(/^Leilão de frações/, '02/03/2026', [reverseSplit]);

    await fillField('Valor recebido', '12,00');

    expect(await screen.findByText('+R$ 2,00')).toBeVisible();
  });

  it('refuses a zero ratio', async () => {
    await startAction(/^Desdobramento/, '02/02/2026');
    await fillField('Passa a ter', '0');

    await pressButton('Salvar');

    expect(await screen.findByText('Informe um número maior que zero.')).toBeVisible();
  });

  it('refuses an action dated before the position', async () => {
    await startAction(/^Desdobramento/, '02/01/2026');
    await fillField('Passa a ter', '2');

    await pressButton('Salvar');

    expect(screen.getByText(/Você não tinha PETR4 na véspera dessa data/)).toBeVisible();
    expect(screen.queryByText('Evento salvo')).toBeNull();
  });

  it('refuses an action that is already recorded', async () => {
    await startAction(/^Desdobramento/, '02/02/2026', [SPLIT]);

    await fillField('Passa a ter', '2');

    expect(await screen.findByText(/Um evento igual de PETR4 já está registrado/)).toBeVisible();
  });

  it('edits a stored action', async () => {
    await openFromPosition(/Desdobramento · 1 para 2/, [SPLIT]);
    await fillField('Passa a ter', '4');

    await pressButton('Salvar');

    expect(await screen.findByText('Desdobramento · 1 para 4')).toBeVisible();
  });

  it('deletes a stored action after a confirmation', async () => {
    await openFromPosition(/Desdobramento · 1 para 2/, [SPLIT]);

    await confirmDeletion('Excluir evento');

    expect(await screen.findByRole('button', { name: /Preço médio/ })).toHaveTextContent(
      /R\$ 10,00/,
    );
  });

  it("leads from a subscription to the trade form with the right's ticker", async () => {
    await openFromPosition('Adicionar evento');
    await pressButton(/^Subscrição/);

    await pressButton('Registrar subscrição');

    expect(await screen.findByDisplayValue('PETR2')).toBeVisible();
  });

  it('shows the record-gone state for an unknown id', async () => {
    await renderApp({ path: '/corporate-action?id=unknown' });

    expect(screen.getByText('Este registro não existe mais')).toBeVisible();
  });
});

describe('income form', () => {
  async function openStoredIncome() {
    await renderApp({ path: '/position/PETR4', records: [PURCHASE, buildIncome()] });
    await selectOption('Proventos');
    await pressButton(/Dividendo/);
  }

  it('adds the income to the position', async () => {
    await openFromPosition('Adicionar provento');
    await fillField('Valor líquido recebido', '45,50');

    await pressButton('Salvar');

    expect(await screen.findByText('R$ 45,50')).toBeVisible();
  });

  it('proposes fund income for a real estate fund', async () => {
    await renderApp({ path: '/income?ticker=HGLG11' });

    expect(screen.getByRole('radio', { name: 'Rendimento' })).toBeChecked();
  });

  it('keeps the typed amount after a failed save', async () => {
    await openFromPosition('Adicionar provento');
    await fillField('Valor líquido recebido', '45,50');
    failNextSave();

    await pressButton('Salvar');

    expect(await screen.findByText('Não foi possível salvar')).toBeVisible();
    expect(screen.getByLabelText('Valor líquido recebido')).toHaveDisplayValue('45,50');
  });

  it('requires an amount', async () => {
    await openFromPosition('Adicionar provento');

    await pressButton('Salvar');

    expect(await screen.findByText('Informe o valor recebido.')).toBeVisible();
  });

  it('asks before discarding a typed amount', async () => {
    await openFromPosition('Adicionar provento');
    await fillField('Valor líquido recebido', '45,50');

    await pressButton('Fechar');

    expect(await screen.findByText('Descartar alterações?')).toBeVisible();
  });

  it('changes the type of a stored income', async () => {
    await openStoredIncome();
    await selectOption('JCP');

    await pressButton('Salvar');

    expect(await screen.findByRole('button', { name: /JCP/ })).toHaveTextContent(/R\$ 50,00/);
  });

  it('deletes a stored income after a confirmation', async () => {
    await openStoredIncome();

    await confirmDeletion('Excluir provento');

    await screen.findByText('Sua posição');
    expect(screen.queryByText('Proventos recebidos')).toBeNull();
  });
});
