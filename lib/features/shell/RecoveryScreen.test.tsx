import { screen } from '@testing-library/react-native';

import { IdentityCard } from '@/lib/features/settings/IdentityCard';
import { renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/screenActions';

jest.mock('@/lib/features/settings/IdentityCard');

async function renderThrowingScreen() {
  jest.mocked(IdentityCard).mockImplementation(() => {
    throw new RangeError('Invalid quantity for PETR4');
  });
  return renderApp({ path: '/settings' });
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.mocked(console.error).mockRestore());

it('replaces a screen that throws', async () => {
  await renderThrowingScreen();

  expect(screen.getByRole('heading', { name: 'Algo deu errado' })).toBeVisible();
});

it("reports the error's name and not its message", async () => {
  const { errorReporter } = await renderThrowingScreen();

  expect(errorReporter.reportError.mock.calls).toEqual([[{ area: 'render', code: 'RangeError' }]]);
});

it('returns to the app on a retry', async () => {
  await renderThrowingScreen();
  jest.mocked(IdentityCard).mockReturnValue(null);

  await pressButton('Tentar de novo');

  expect(await screen.findByRole('tab', { name: 'Carteira' })).toBeVisible();
});
