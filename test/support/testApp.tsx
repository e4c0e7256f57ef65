import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import App from '../../src/App';
import type {Runtime} from '../../src/runtime';
import type {FakeServices} from '../fakes/fakeServices';
import {
  createOnboardedServices,
  type InstallOptions,
  launchRuntime,
} from './testRuntime';

/** Enough for a screen whose query result mounts a component with a query of its own. */
const RENDER_PASS_COUNT = 4;
const FRAME_MS = 20;

const navigatorBackListeners = new Set<() => unknown>();
jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation((_, listener) => {
    navigatorBackListeners.add(listener);
    return {remove: () => navigatorBackListeners.delete(listener)};
  });

export type TestApp = Awaited<ReturnType<typeof launchRuntime>>;

/** Runs `action`, then lets the resulting queries finish and render. */
export async function applyUpdate(action: () => unknown = () => {}) {
  await act(async () => {
    await action();
  });
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass++) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

export async function mountApp(runtime: Runtime) {
  render(<App runtime={runtime} />);
  await applyUpdate();
}

export async function launchApp(services: FakeServices) {
  const app = await launchRuntime(services);
  await mountApp(app);
  return app;
}

/** Renders the whole app, on Home. */
export async function launchOnboardedApp(options?: InstallOptions) {
  return launchApp(await createOnboardedServices(options));
}

function pressByRole(role: string, name: string | RegExp) {
  return applyUpdate(() => {
    fireEvent.press(screen.getByRole(role, {name}));
  });
}

export const pressButton = (name: string | RegExp) =>
  pressByRole('button', name);
export const selectOption = (name: string | RegExp) =>
  pressByRole('radio', name);
/** Jest renders as iOS, where a tab has the button role. */
export const selectTab = pressButton;

export function holdButton(name: string) {
  return applyUpdate(() => fireGestureHandler(getByGestureTestId(name)));
}

export function typeText(label: string, text: string) {
  return applyUpdate(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export async function typeDuration(
  label: string,
  minutes: string,
  seconds: string,
) {
  await typeText(`${label}, minutes`, minutes);
  await typeText(`${label}, seconds`, seconds);
}

/** Taps a start button on Home, then stands through the first fix and the countdown. */
export async function startRunFromHome(
  app: TestApp,
  buttonName: string | RegExp = /^Start quick run/,
) {
  await pressButton(buttonName);
  await applyUpdate(() => app.standStill(6));
}

/** Renders the whole app on Home, after a saved quick run at 6:00 per kilometer. */
export async function launchAppWithSavedRun(
  options?: InstallOptions,
  durationSec = 400,
) {
  const app = await launchRuntime(await createOnboardedServices(options));
  await app.startRun();
  await app.runAtPace(360, durationSec);
  await app.saveRun();
  await mountApp(app);
  return app;
}

/** Sends Android's Back to the screen's own listener, or else to the navigator. */
export function pressHardwareBack({device}: FakeServices) {
  return applyUpdate(
    () =>
      device.pressBack() ||
      navigatorBackListeners.forEach(listener => listener()),
  );
}

export function changeValue(label: string, value: unknown) {
  return applyUpdate(() => {
    fireEvent(screen.getByLabelText(label), 'valueChange', value);
  });
}

export function getHeading(name: string) {
  return screen.getByRole('heading', {name});
}

export function getAlert(name: string | RegExp) {
  return screen.getByRole('alert', {name});
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}
