import { act, screen } from '@testing-library/react-native';

import type { Api } from '@/lib/api/types';

import { TEST_CREDENTIALS } from './fakeApi';
import { fillField, openTab, pressButton } from './screenActions';
import type { TestServices } from './testServices';

export async function submitCredentials(buttonName: string, credentials = TEST_CREDENTIALS) {
  await fillField('E-mail', credentials.email);
  await fillField('Senha', credentials.password);
  await pressButton(buttonName);
}

export async function setOnline(services: TestServices, isOnline: boolean) {
  await act(async () => services.setOnline(isOnline));
}

/** Saves a purchase of 100 PETR4 at R$ 31,42 through the form, from the Trades tab. */
export async function addTrade() {
  await openTab(/^Operações/);
  await pressButton('Adicionar operação');
  await fillField('Ativo', 'PETR4');
  await fillField('Quantidade', '100');
  await fillField('Preço', '31,42');
  await pressButton('Salvar');
  await screen.findByText(/^(Operação salva|Salva neste aparelho)$/);
}

export async function openSettingsTab() {
  await openTab(/^(Ajustes|Settings)/);
}

/** Holds every call of `api[method]` until the returned function is called. */
export function suspendRequests(api: Api, method: 'login' | 'pull') {
  const sendRequest = api[method];
  let resume: () => void;
  const resumption = new Promise<void>((resolve) => (resume = resolve));
  Object.assign(api, {
    [method]: (...parameters: unknown[]) =>
      resumption.then(() => Reflect.apply(sendRequest, api, parameters)),
  });
  return () => act(async () => resume());
}
