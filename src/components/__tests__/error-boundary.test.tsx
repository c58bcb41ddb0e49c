import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '../error-boundary';

test('offers a way back after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn((): React.ReactElement => {
    throw new Error('Render failure.');
  });
  await render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );

  Child.mockReturnValue(<Text>Recovered</Text>);
  await fireEvent.press(screen.getByRole('button', { name: 'Return to Today' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
