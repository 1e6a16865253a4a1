import Bugsnag from '@bugsnag/expo';

import { startErrorReporter } from './errorReporter';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));

const API_KEY = '0123456789abcdef0123456789abcdef';

function getConfiguration() {
  return jest.mocked(Bugsnag.start).mock.calls[0][0];
}

beforeEach(() => jest.clearAllMocks());

it.each([undefined, ''])('drops reports and leaves Bugsnag stopped when apiKey is %p', (apiKey) => {
  startErrorReporter(apiKey).reportError({ area: 'sync', code: 'server' });

  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

it('starts Bugsnag without breadcrumbs or session tracking', () => {
  startErrorReporter(API_KEY);

  expect(getConfiguration()).toMatchObject({
    apiKey: API_KEY,
    enabledBreadcrumbTypes: [],
    autoTrackSessions: false,
  });
});

it('names a report by area and code, with no message', () => {
  startErrorReporter(API_KEY).reportError({ area: 'sync', code: 'server' });

  const [error] = jest.mocked(Bugsnag.notify).mock.calls[0];
  expect(error).toMatchObject({ name: 'sync.server', message: '' });
});

it('attaches the fields of the report as metadata', () => {
  const report = { area: 'import', code: 'unreadableNote', page: 3 };
  const event = { addMetadata: jest.fn() };

  startErrorReporter(API_KEY).reportError(report);
  const [, prepareEvent] = jest.mocked(Bugsnag.notify).mock.calls[0];
  prepareEvent(event);

  expect(event.addMetadata.mock.calls).toEqual([['report', report]]);
});

it('removes the message of an uncaught error and of its cause', () => {
  const event = { errors: [{ errorMessage: 'Invalid ticker PETR4' }, { errorMessage: 'R$ 10' }] };

  startErrorReporter(API_KEY);
  getConfiguration().onError(event);

  expect(event.errors).toEqual([{ errorMessage: '' }, { errorMessage: '' }]);
});
