import { screen } from '@testing-library/react-native';

import { PREMIUM_SCENARIO } from '@test/create-environment';
import { pressMenuItem, renderNewDraft } from '@test/editor';
import { expireSubscription, getHeading, openFromSearch } from '@test/library';
import { enterText, pressButton, pressControl, pressTab, renderApp } from '@test/render-app';

const createSentence = (index: number) => `The bell rang for night ${index} and nobody came home.`;
const LONG_DRAFT = Array.from({ length: 2000 }, (_, index) => createSentence(index)).join(' ');

async function openComposer(draftText: string) {
  const environment = await renderNewDraft();
  await enterText('Draft text', draftText);
  await pressMenuItem('Share card');
  return environment;
}

test('text that fits is shown whole, with nothing to choose', async () => {
  await openComposer('It knocked. Nobody came.');

  expect(screen.getByTestId('card-text')).toHaveTextContent('It knocked. Nobody came.');
  expect(screen.queryByRole('tab', { name: 'Choose text' })).toBeNull();
});

test('the card ignores the system font size', async () => {
  await openComposer('It knocked.');

  expect(screen.getByTestId('card-text')).toHaveProp('allowFontScaling', false);
});

test('the card shows the sentences chosen from a 20,000-word draft', async () => {
  await openComposer(LONG_DRAFT);
  await pressTab('Choose text');

  await pressControl('checkbox', createSentence(2));
  await pressControl('checkbox', createSentence(3));
  await pressButton('Use this text');

  expect(screen.getByTestId('card-text')).toHaveTextContent(
    `${createSentence(2)} ${createSentence(3)}`,
  );
});

test('only the first sentences of a 20,000-word draft are mounted', async () => {
  await openComposer(LONG_DRAFT);

  await pressTab('Choose text');

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
});

test('the button is busy while the image is being shared', async () => {
  const { sharing } = await openComposer('It knocked.');
  sharing.shareViewAsPng.mockReturnValue(new Promise(() => {}));

  await pressButton('Share image');

  expect(screen.getByRole('button', { name: 'Share image' })).toBeBusy();
});

test('a failed share says so and can be tried again', async () => {
  const { sharing } = await openComposer('It knocked.');
  sharing.shareViewAsPng.mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Share image');
  expect(screen.getByText('The image could not be shared. Try again.')).toBeOnTheScreen();

  await pressButton('Share image');
  expect(sharing.shareViewAsPng).toHaveBeenCalledTimes(2);
});

test('a card of a premium item is locked when the subscription ends', async () => {
  const environment = await renderApp({ scenario: PREMIUM_SCENARIO });
  await openFromSearch('Rebecca');
  await pressButton('Share card');

  await expireSubscription(environment);

  expect(getHeading('This page is locked')).toBeOnTheScreen();
});
