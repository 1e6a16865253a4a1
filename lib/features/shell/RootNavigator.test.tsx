import { screen } from '@testing-library/react-native';

import { loadSession } from '@/lib/auth/sessionStorage';
import { addTrade, openSettingsTab, setOnline } from '@/test/accountActions';
import { TEST_CREDENTIALS } from '@/test/fakeApi';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/screenActions';
import { listServerRecords } from '@/test/serverRecords';

describe('route guards', () => {
  it.each(['/', '/settings', '/darf/2026-12'])(
    'shows a signed-out user Sign-in at %s',
    async (path) => {
      await renderApp({ path, isSignedIn: false });

      expect(screen.getByRole('button', { name: 'Entrar' })).toBeVisible();
      expect(screen.queryAllByRole('tab')).toEqual([]);
    },
  );

  it('shows a signed-in user Portfolio at /sign-in', async () => {
    await renderApp({ path: '/sign-in' });

    expect(screen.getByRole('tab', { name: 'Carteira' })).toBeSelected();
  });
});

describe('a 401 response', () => {
  async function expireSessionWithPendingTrade() {
    const services = await renderApp();
    await services.api.logout(await loadSession(services.tokenStorage));
    await setOnline(services, false);
    await addTrade();
    await setOnline(services, true);
    await screen.findByText('Sua sessão expirou');
    return services;
  }

  it('returns to Sign-in with the e-mail filled in', async () => {
    await expireSessionWithPendingTrade();

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('investor@example.com');
  });

  it('keeps a pending trade and pushes it after the next sign-in', async () => {
    const services = await expireSessionWithPendingTrade();

    await fillField('Senha', TEST_CREDENTIALS.password);
    await pressButton('Entrar');
    await openSettingsTab();

    await screen.findByText('Tudo sincronizado');
    expect(await listServerRecords(services, 'trade')).toMatchObject([{ ticker: 'PETR4' }]);
  });
});
