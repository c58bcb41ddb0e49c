import { screen } from '@testing-library/react-native';

import { pressMenuItem, renderStoredDraft, selectBodyRange } from '@test/editor';

beforeEach(() => renderStoredDraft({ body: 'The latch lifted. Nobody spoke.' }));

test('Share card takes the draft when nothing is selected', async () => {
  await pressMenuItem('Share card');
  expect(screen.getByText(/The latch lifted\. Nobody spoke\./)).toBeOnTheScreen();
});

test('Share card takes only the selection', async () => {
  await selectBodyRange(0, 'The latch lifted.'.length);
  await pressMenuItem('Share card');
  expect(screen.getByText(/The latch lifted\./)).toBeOnTheScreen();
  expect(screen.queryByText(/Nobody spoke/)).toBeNull();
});
