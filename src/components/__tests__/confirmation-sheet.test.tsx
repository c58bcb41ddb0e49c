import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { advanceTime, pressButton } from '@test/render-app';

import { ConfirmationSheet } from '../confirmation-sheet';

async function renderSheet(isOpen = true) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  await render(
    <GestureHandlerRootView>
      <BottomSheetModalProvider>
        <ConfirmationSheet
          isOpen={isOpen}
          title="Delete it?"
          message="For good."
          confirmLabel="Delete"
          {...handlers}
        />
      </BottomSheetModalProvider>
    </GestureHandlerRootView>,
  );
  await advanceTime();
  return handlers;
}

test('renders nothing while closed', async () => {
  await renderSheet(false);
  expect(screen.queryByText('Delete it?')).toBeNull();
});

test('confirms from the destructive button', async () => {
  const { onConfirm } = await renderSheet();
  await pressButton('Delete');
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('consumes the Android back button and closes', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = await renderSheet();
  const handleBackPress = addListener.mock.lastCall![1] as () => boolean;
  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
