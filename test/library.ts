import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ContentPack } from '@/services/api/types';

import type { Environment } from './create-environment';
import {
  advanceTime,
  enterText,
  pressButton,
  pressTab,
  setAppState,
  updateScenario,
} from './render-app';

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

export function getPaywallHeading() {
  return getHeading('Irongall Premium');
}

/** Searches the library from any tab. */
export async function searchFor(query: string) {
  await pressTab('Archive');
  await pressButton('Search the library');
  await enterText('Name, author or phrase', query);
}

/** Opens the best result whose accessible name is `resultName`. */
export async function openFromSearch(query: string, resultName: string | RegExp = query) {
  await searchFor(query);
  await fireEvent.press(screen.getAllByRole('button', { name: resultName })[0]!);
  await advanceTime();
}

export async function publishPack({ server }: Environment, changes: Partial<ContentPack>) {
  await act(async () => server.publishPack(changes));
  await advanceTime();
}

export async function expireSubscription(environment: Environment) {
  const subscription = environment.scenario.getState().subscription!;
  await setAppState('background');
  await updateScenario(environment, { subscription: { ...subscription, state: 'expired' } });
  await setAppState('active');
}
