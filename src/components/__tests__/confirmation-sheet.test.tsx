import { render, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { advanceTime, pressButton } from '@test/render-app';

import { ConfirmationSheet } from '../confirmation-sheet';
import { SheetProvider } from '../ui/sheet-provider';

function createScreen(isOpen: boolean, handlers: { onConfirm(): void; onClose(): void }) {
  return (
    <GestureHandlerRootView>
      <SheetProvider>
        <Text>Screen</Text>
        <ConfirmationSheet
          isOpen={isOpen}
          title="Delete it?"
          message="For good."
          confirmLabel="Delete"
          {...handlers}
        />
      </SheetProvider>
    </GestureHandlerRootView>
  );
}

async function renderSheet(isOpen = true) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  await render(createScreen(isOpen, handlers));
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

test('is removed when closed before its opening animation starts', async () => {
  const handlers = await renderSheet();
  await screen.rerender(createScreen(false, handlers));
  await advanceTime();
  expect(screen.queryByText('Delete it?')).toBeNull();
});

test('hides the screen from screen readers while open', async () => {
  await renderSheet();
  expect(screen.queryByText('Screen')).toBeNull();
});

test('restores the screen for screen readers once closed', async () => {
  const handlers = await renderSheet();
  await screen.rerender(createScreen(false, handlers));
  expect(screen.getByText('Screen')).toBeTruthy();
});
