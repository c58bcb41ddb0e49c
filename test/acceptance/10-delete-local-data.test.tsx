import { screen } from '@testing-library/react-native';

import { analyzeStory } from '@test/analysis';
import { PREMIUM_SCENARIO } from '@test/create-environment';
import {
  enterText,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  updateScenario,
} from '@test/render-app';

async function goBack(screenCount: number) {
  for (let index = 0; index < screenCount; index += 1) await pressButton('Back');
}

async function writeDraft() {
  await pressTab('Write');
  await pressButton('Start writing');
  await enterText('Draft text', 'Salt on the sill.');
  await goBack(1);
}

async function openBookClub() {
  await pressTab('Explore');
  await pressButton('Book Club');
}

async function writeClubNote() {
  await openBookClub();
  await pressButton('Frankenstein');
  await pressButton('Chapter 1');
  await enterText('Your notes', 'Walton wants a friend.');
  await goBack(3);
}

test('Delete all local data removes drafts, notes and analyses, and keeps cached content', async () => {
  const environment = await renderApp({ scenario: PREMIUM_SCENARIO });
  const countRecords = () =>
    ['draft', 'club-note', 'analysis'].map(
      (name) => environment.storage.listKeys(`user:${name}:`).length,
    );
  await writeDraft();
  await writeClubNote();
  await analyzeStory();
  await goBack(2);
  expect(countRecords()).toEqual([1, 1, 1]);

  await updateScenario(environment, { isOnline: false });
  await pressTab('Profile');
  await pressButton('Delete all local data');
  await pressButton('Delete everything');

  expect(countRecords()).toEqual([0, 0, 0]);
  await pressTab('Write');
  expect(screen.getByText('No drafts yet')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Analyses' })).toBeNull();
  await openBookClub();
  expect(screen.queryByText(/^1 note/)).toBeNull();

  await restartApp(environment);
  await pressTab('Archive');
  await pressTab('Folklore');
  expect(screen.getByText('110 of 110 open')).toBeOnTheScreen();
});
