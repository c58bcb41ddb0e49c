import { screen, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { deviceSharing } from '@/services/sharing/device-sharing';
import { pressButton, pressTab, renderApp } from '@test/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo=';

test('sharing a line opens the system share sheet with a PNG of its card', async () => {
  jest.mocked(captureRef).mockResolvedValue(PNG_SIGNATURE_BASE64);
  await renderApp({ adapters: { sharing: deviceSharing } });
  await pressTab('Write');
  await pressButton('Line Library');
  await pressButton('Opening line of Jane Eyre');

  await pressButton('Share card');
  await pressButton('Share image');

  const options = { includeHiddenElements: true };
  const card = within(screen.getByTestId('card-capture', options));
  expect(
    card.getByText('There was no possibility of taking a walk that day.', options),
  ).toBeOnTheScreen();
  expect(jest.mocked(captureRef).mock.lastCall![0]).toHaveProperty('props.testID', 'card-capture');
  const [uri, shareOptions] = jest.mocked(shareAsync).mock.lastCall!;
  expect(shareOptions).toMatchObject({ mimeType: 'image/png' });
  expect(await new File(uri).base64()).toBe(PNG_SIGNATURE_BASE64);
});
