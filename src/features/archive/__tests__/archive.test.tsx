import { screen } from '@testing-library/react-native';

import { PREMIUM_SCENARIO } from '@test/create-environment';
import { getHeading, getPaywallHeading } from '@test/library';
import { pressButton, pressControl, pressTab, renderApp } from '@test/render-app';

describe.each([
  { section: 'Books', openCount: 10, totalCount: 30, lockedName: 'Carmilla' },
  { section: 'Essays', openCount: 1, totalCount: 6, lockedName: 'The Other Bed' },
  { section: 'Folklore', openCount: 25, totalCount: 110, lockedName: 'Abhartach' },
])('$section', ({ section, openCount, totalCount, lockedName }) => {
  async function openSection() {
    await pressTab('Archive');
    await pressTab(section);
  }

  test('counts what a free user can open', async () => {
    await renderApp();
    await openSection();
    expect(screen.getByText(`${openCount} of ${totalCount} open`)).toBeOnTheScreen();
  });

  test('is all open to a subscriber', async () => {
    await renderApp({ scenario: PREMIUM_SCENARIO });
    await openSection();
    expect(screen.getByText(`${totalCount} of ${totalCount} open`)).toBeOnTheScreen();
  });

  test('opens the Paywall from a locked item', async () => {
    await renderApp();
    await openSection();
    await pressButton(`${lockedName}, locked`);
    expect(getPaywallHeading()).toBeOnTheScreen();
  });
});

test('filters folklore by region', async () => {
  await renderApp();
  await pressTab('Archive');
  await pressTab('Folklore');
  await pressControl('radio', 'West Africa');
  expect(getHeading('West Africa')).toBeOnTheScreen();
  expect(screen.getByText('3 of 14 open')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Banshee/ })).toBeNull();
});
