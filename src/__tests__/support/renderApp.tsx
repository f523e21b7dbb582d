import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/composition/AppProviders';

import { createFakeServices } from '../../../dev/fakes';

// expo-router installs Reanimated's mock, which has no frame callbacks and no lasting shared values.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

/** Friday 8 January 2027, at noon in the local time zone. */
const DEFAULT_NOW = new Date(2027, 0, 8, 12);

/** Advances the fake clock, and settles the promises and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on a fake clock, and returns the fakes created from `options`. */
export async function renderApp({ route = '/', now = DEFAULT_NOW, ...options } = {}) {
  jest.useFakeTimers({ now });
  const services = createFakeServices(options);

  renderRouter('./src/app', {
    initialUrl: route,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  jest.setSystemTime(now);
  // The first call completes start-up, and the second one the first screen's effects.
  await advanceTime();
  await advanceTime();
  return services;
}
