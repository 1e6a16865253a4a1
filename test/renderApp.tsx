import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { Animated } from 'react-native';

import { saveSession } from '@/lib/auth/sessionStorage';
import type { IsoDate } from '@/lib/domain/dates';
import type { SyncRecord } from '@/lib/domain/records';
import { ServicesProvider } from '@/lib/services/ServicesContext';

import { TEST_CREDENTIALS } from './fakeApi';
import { routeContext } from './routeContext';
import { createTestServices, type TestServices } from './testServices';

// The first render of a test file also loads React Native's lazily required components.
const FIRST_RENDER_TIMEOUT_MS = 50_000;

interface RenderAppOptions {
  path?: string;
  /** Stored on the fake server, so they arrive with the first sync and none is pending. */
  records?: readonly SyncRecord[];
  today?: IsoDate;
  isSignedIn?: boolean;
  /** Lets a test configure the services before the app starts. */
  services?: TestServices;
}

async function signIn(services: TestServices, records: readonly SyncRecord[]) {
  const session = await services.api.register(TEST_CREDENTIALS);
  await services.api.push(session, records, session.dataGeneration);
  await saveSession(services.tokenStorage, session);
}

const createParallelAnimation = Animated.parallel;

/**
 * When a tab transition ends, the navigator starts a timer that sets state outside `act` at an
 * unpredictable point of a test. The transition still runs; only its end callback is dropped.
 */
function dropTabTransitionCallbacks() {
  jest.spyOn(Animated, 'parallel').mockImplementation((animations) => {
    const animation = createParallelAnimation(animations);
    return { ...animation, start: () => animation.start() };
  });
}

function expectScreenToBeReady() {
  expect(screen.queryAllByRole('button').length).toBeGreaterThan(0);
  expect(screen.queryByLabelText(/^(Carregando|Buscando suas operações)$/)).toBeNull();
}

/** Renders the real routes, store and database against the fake API, in Portuguese. */
export async function renderApp({
  path = '/',
  records = [],
  today,
  isSignedIn = true,
  services = createTestServices(today),
}: RenderAppOptions = {}) {
  dropTabTransitionCallbacks();
  await AsyncStorage.clear();
  if (isSignedIn) await signIn(services, records);

  render(
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} location={path} />
    </ServicesProvider>,
  );
  await waitFor(expectScreenToBeReady, { timeout: FIRST_RENDER_TIMEOUT_MS });
  return services;
}
