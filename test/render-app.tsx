import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/app';
import { DeviceTimePicker } from '@/services/time-picker/device-time-picker';
import type { Scenario } from '@dev/scenario';

import { createEnvironment, type Environment, type EnvironmentOptions } from './create-environment';

/** The local time at which every test that imports this module starts. */
export const START_TIME = new Date(2027, 0, 19, 12);
const SETTLE_DURATION_MS = 50;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, handler) => {
    const listener = handler as (state: AppStateStatus) => void;
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
});

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app, which opens on Today. */
export async function renderApp(options?: EnvironmentOptions) {
  const environment = createEnvironment({
    ...options,
    adapters: { TimePicker: DeviceTimePicker, ...options?.adapters },
  });
  await render(<App adapters={environment.adapters} />);
  await advanceTime();
  return environment;
}

/** Kills the app, with no chance to save, and launches it again. */
export async function restartApp({ storage, server, scenario }: Environment) {
  const snapshot = storage.createSnapshot();
  await screen.unmount();
  return renderApp({ storage: snapshot, server, scenario: scenario.getState() });
}

export async function setAppState(state: AppStateStatus) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime();
}

export async function updateScenario({ scenario }: Environment, changes: Partial<Scenario>) {
  await act(async () => scenario.setState(changes));
  await advanceTime();
}

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);
export const pressTab = (name: string | RegExp) => pressControl('tab', name);

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
