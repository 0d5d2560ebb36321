import { act, render, screen } from '@testing-library/react-native';
import { App } from '../app/App';
import { loadUserData, serializeUserData, USER_DATA_KEY } from '../app/store/userDataStorage';
import { createNavigationState } from '../dev/createNavigationState';
import { createEmptyProfile } from '../dev/sampleProfiles';
import { createTestServices } from './createTestServices';

const FRAME_DURATION_MS = 25;

/** Lets pending promises, the renders that follow them and the next few frames finish. */
export async function flushPromises() {
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  // A save starts after one frame, and the screen that it opens mounts after the next.
  await advanceTime(FRAME_DURATION_MS);
  await advanceTime(FRAME_DURATION_MS);
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns an onboarded user's data. `overrides.profile` may be partial. */
export function createUserData(overrides = {}) {
  const userData = createEmptyProfile();
  return { ...userData, ...overrides, profile: { ...userData.profile, ...overrides.profile } };
}

/**
 * Starts the whole app, in English on 2027-01-10 unless `today`, `language` or `services` say otherwise.
 * Without `userData` the storage is left as it is: empty on a fresh install, or kept for a restart.
 */
export async function renderApp({
  userData,
  route,
  params,
  today,
  language,
  services = createTestServices({ today, language }),
} = {}) {
  if (userData) services.storage.values.set(USER_DATA_KEY, serializeUserData(userData));
  render(
    <App
      services={services}
      initialNavigationState={route && createNavigationState(route, params)}
    />,
  );
  await flushPromises();
  await flushPromises();
  return services;
}

export async function restartApp(services, options = {}) {
  screen.unmount();
  return renderApp({ services, ...options });
}

export async function readStoredUserData(services) {
  return (await loadUserData(services.storage)).userData;
}
