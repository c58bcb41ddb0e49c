import { render, screen } from '@testing-library/react-native';

import { Prose } from '../prose';

test('joins wrapped lines into one paragraph', async () => {
  await render(<Prose markdown={'Read *Dracula*\nagain.'} />);
  expect(screen.getByText('Read Dracula again.')).toBeOnTheScreen();
});

test('renders a heading with its role', async () => {
  await render(<Prose markdown="## An exercise" />);
  expect(screen.getByRole('heading', { name: 'An exercise' })).toBeOnTheScreen();
});

test('leaves HTML and images as text', async () => {
  const markdown = '<b>Salt</b> ![a](https://example.invalid/a.png)';
  await render(<Prose markdown={markdown} />);
  expect(screen.getByText(markdown)).toBeOnTheScreen();
});
