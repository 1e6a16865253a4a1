import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { buildTaxableMonth } from '@/test/roundTrips';
import { createTestServices } from '@/test/testServices';

it('opens the DARF of the reminder that launched the app', async () => {
  const services = createTestServices();
  // A phone reports that tap during the subscription, while the navigator is still mounting.
  jest.spyOn(services.notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
    listener('/darf/2026-12');
    return () => undefined;
  });
  const records = buildTaxableMonth('2026-12');

  await renderApp({ records, services });

  expect(await screen.findByText('Pague até 29/01/2027')).toBeVisible();
});
