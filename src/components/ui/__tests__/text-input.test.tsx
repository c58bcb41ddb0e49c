import { render, screen } from '@testing-library/react-native';

import { TextInput } from '../text-input';

test('padding from the caller replaces the zero padding', async () => {
  await render(<TextInput aria-label="Passage" className="px-4 py-3" />);
  const classNames: string[] = screen.getByLabelText('Passage').props.className.split(' ');
  expect(classNames.filter((name) => /^p[xy]?-/.test(name))).toEqual(['px-4', 'py-3']);
});
