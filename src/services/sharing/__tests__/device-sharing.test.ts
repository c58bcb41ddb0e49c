import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceSharing } from '../device-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '') }));

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

test('requests the image size in points on iOS and in pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await deviceSharing.shareViewAsPng({} as never, { width: 1080, height: 1350 });

  const expectedSize =
    Platform.OS === 'ios' ? { width: 360, height: 450 } : { width: 1080, height: 1350 };
  expect(jest.mocked(captureRef).mock.lastCall![1]).toMatchObject(expectedSize);
});

test('shares a file that holds only the latest text', async () => {
  await deviceSharing.shareTextFile('drafts.txt', 'An earlier and longer export');
  await deviceSharing.shareTextFile('drafts.txt', 'The púca');

  expect(await getSharedFile().text()).toBe('The púca');
});

test('deletes the files of earlier shares', async () => {
  await deviceSharing.shareTextFile('drafts.txt', 'The púca');

  await deviceSharing.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});
