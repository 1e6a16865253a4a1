import { screen, waitFor } from '@testing-library/react-native';

import type { SyncRecord, Trade } from '@/lib/domain/records';

import { buildPurchase } from './builders';
import { renderApp } from './renderApp';
import { pressButton } from './screenActions';
import { listServerRecords } from './serverRecords';
import type { TestServices } from './testServices';

export const PURCHASE = buildPurchase('2026-11-03', 100, 10_00, { fees: 1_00 });
export const VALID_QUERY = 'ticker=PETR4&quantity=100&unitPrice=1200';

export function openForm(query = '', records: SyncRecord[] = []) {
  return renderApp({ path: `/trade-form?${query}`, records });
}

export async function expectSaveToStore(services: TestServices, expectedTrade: Partial<Trade>) {
  await pressButton('Salvar');
  await screen.findByText('Operação salva');
  await waitFor(async () => {
    const trades = await listServerRecords(services, 'trade');
    expect(trades).toContainEqual(expect.objectContaining(expectedTrade));
  });
}
