import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createMemoryNotifications } from '@/dev/services/memoryNotifications';
import { loadSession } from '@/lib/auth/sessionStorage';
import { TEST_CREDENTIALS } from '@/test/fakeApi';
import { renderApp } from '@/test/renderApp';
import { buildSwingTrade, buildTaxableMonth } from '@/test/roundTrips';
import { pressButton, selectOption, toggleSwitch } from '@/test/screenActions';
import { createTestServices } from '@/test/testServices';

const DARF_PATH = '/darf/2026-12';
const TAXABLE_DECEMBER = buildTaxableMonth('2026-12');
const OFFER_TITLE = 'Quer um lembrete do vencimento?';
const SWITCH_NAME = /^Lembretes do DARF/;

function waitForReminderCount({ notifications }, expectedCount) {
  return waitFor(() => expect(notifications.getScheduled()).toHaveLength(expectedCount));
}

async function renderWithPermission(path, permission) {
  const notifications = createMemoryNotifications(permission);
  await notifications.requestPermission();
  const services = { ...createTestServices(), notifications };
  return renderApp({ path, records: TAXABLE_DECEMBER, services });
}

async function renderWithReminders(path) {
  const services = await renderWithPermission(path, 'granted');
  await waitForReminderCount(services, 2);
  return services;
}

describe('the offer', () => {
  it('schedules reminders with no amount when it is accepted', async () => {
    const services = await renderApp({ path: DARF_PATH, records: TAXABLE_DECEMBER });

    await pressButton('Ativar lembretes');

    await waitForReminderCount(services, 2);
    const body = 'Pague o imposto de dezembro até 29/01 para evitar multa e juros.';
    expect(services.notifications.getScheduled()).toMatchObject([
      { triggerAt: new Date('2027-01-26T12:00:00Z'), title: 'Seu DARF vence em 3 dias', body },
      { triggerAt: new Date('2027-01-29T12:00:00Z'), title: 'Seu DARF vence hoje', body },
    ]);
  });

  it('is removed without the system prompt when it is dismissed', async () => {
    const { notifications } = await renderApp({ path: DARF_PATH, records: TAXABLE_DECEMBER });

    await pressButton('Dispensar');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    expect(await notifications.getPermission()).toBe('undetermined');
  });

  it('is not repeated when the system could prompt again after a refusal', async () => {
    await renderWithPermission(DARF_PATH, 'undetermined');

    await pressButton('Ativar lembretes');

    await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).toBeNull());
  });

  it('is not made while no tax is owed', async () => {
    const records = buildSwingTrade('2026-12', { sales: 18_000_00, result: 2_000_00 });
    await renderApp({ path: '/tax', records });

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe('scheduled reminders', () => {
  it('are cancelled by the payment', async () => {
    const services = await renderWithReminders(DARF_PATH);

    await pressButton('Marcar como pago');
    await pressButton('Confirmar pagamento');

    await waitForReminderCount(services, 0);
  });

  it('are cancelled by signing out', async () => {
    const services = await renderWithReminders('/settings');

    await pressButton('Sair');

    await waitForReminderCount(services, 0);
  });

  it('are cancelled when the session expires', async () => {
    const services = await renderWithReminders('/settings');
    await services.api.logout(await loadSession(services.tokenStorage));

    await pressButton('Sincronizar agora');

    await waitForReminderCount(services, 0);
  });

  it('are cancelled by deleting the account', async () => {
    const services = await renderWithReminders('/settings');

    await pressButton('Excluir conta');
    await userEvent.paste(await screen.findByLabelText('Digite EXCLUIR para confirmar'), 'EXCLUIR');
    await pressButton('Excluir minha conta');

    await waitForReminderCount(services, 0);
  });

  it('stay when the app is unmounted', async () => {
    const { notifications } = await renderWithReminders(DARF_PATH);

    await act(async () => screen.unmount());

    expect(notifications.getScheduled()).toHaveLength(2);
  });

  it('include tax from trades that another device adds', async () => {
    const services = await renderWithReminders(DARF_PATH);
    const session = await services.api.login(TEST_CREDENTIALS);
    const trades = buildTaxableMonth('2027-01');

    await act(() => services.api.push(session, trades, session.dataGeneration));

    await waitForReminderCount(services, 4);
  });

  it('follow the language', async () => {
    const { notifications } = await renderWithReminders('/settings');

    await pressButton(/^Idioma/);
    await selectOption('English');

    await waitFor(() =>
      expect(notifications.getScheduled()[1].title).toBe('Your DARF is due today'),
    );
  });

  it('open the DARF when tapped', async () => {
    const { notifications } = await renderWithReminders('/settings');

    act(() => notifications.emitTap(notifications.getScheduled()[0].path));

    expect(await screen.findByText('Pague até 29/01/2027')).toBeVisible();
  });
});

describe('the Settings switch', () => {
  it('cancels the reminders when it is turned off', async () => {
    const services = await renderWithReminders('/settings');

    await toggleSwitch(SWITCH_NAME);

    await waitForReminderCount(services, 0);
  });

  it('asks for permission when it is turned on', async () => {
    const services = await renderApp({ path: '/settings', records: TAXABLE_DECEMBER });

    await toggleSwitch(SWITCH_NAME);

    await waitForReminderCount(services, 2);
    expect(screen.getByRole('switch', { name: SWITCH_NAME })).toBeChecked();
  });

  it('stays off and opens the system settings when permission is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderWithPermission('/settings', 'denied');

    await toggleSwitch(/Notificações bloqueadas/);

    expect(openSettings).toHaveBeenCalled();
    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  });
});
