import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { EnvironmentOptions } from '@test/create-environment';
import {
  advanceTime,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  restartApp,
  setAppState,
  updateScenario,
} from '@test/render-app';

const getSwitch = () => screen.getByRole('switch', { name: 'Daily reminder' });
const toggleReminder = () => pressControl('switch', 'Daily reminder');

async function openProfile(options?: EnvironmentOptions) {
  const environment = await renderApp(options);
  await pressTab('Profile');
  return environment;
}

/** Chooses `date` in Android's dialog, or on iOS's spinner. */
async function pickTime(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  await pressButton(/^Reminder time/);
  if (Platform.OS === 'android') {
    await act(async () => openDialog.mock.lastCall?.[0].onValueChange?.(event, date));
  } else {
    await fireEvent(screen.getByLabelText('Time'), 'change', event);
    await pressButton('Set time');
  }
}

test('asks for permission only when the reminder is switched on', async () => {
  const { notifier } = await openProfile();
  expect(notifier.requestPermission).not.toHaveBeenCalled();
  await toggleReminder();
  expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
});

test('schedules the reminder, and again for a newly picked time', async () => {
  const { notifier } = await openProfile();
  await toggleReminder();
  await pickTime(new Date(2027, 0, 1, 21, 5));
  expect(notifier.schedule.mock.calls).toEqual([['08:00'], ['21:05']]);
});

test('a time picked while the reminder is off schedules nothing', async () => {
  const { notifier } = await openProfile();
  await pickTime(new Date(2027, 0, 1, 6, 30));
  expect(screen.getByText('06:30')).toBeOnTheScreen();
  expect(notifier.schedule).not.toHaveBeenCalled();
});

test('switching the reminder off cancels it', async () => {
  const { notifier } = await openProfile();
  await toggleReminder();
  await toggleReminder();
  expect(notifier.cancel).toHaveBeenCalledTimes(1);
  expect(getSwitch()).not.toBeChecked();
});

test('the reminder stays on after a restart', async () => {
  const environment = await openProfile();
  await toggleReminder();
  await restartApp(environment);
  await pressTab('Profile');
  expect(getSwitch()).toBeChecked();
});

test('a reminder that cannot be scheduled is switched off, with a message', async () => {
  const { notifier } = await openProfile();
  notifier.schedule.mockRejectedValue(new Error('The notification was not scheduled.'));
  await toggleReminder();
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(/^The reminder could not be set/)).toBeOnTheScreen();
});

test('permission granted in Settings starts the reminder on foreground', async () => {
  const environment = await openProfile({ scenario: { permissionResponse: 'denied' } });
  await pressButton('Open Settings');
  await setAppState('background');
  await updateScenario(environment, { permissionResponse: 'granted' });
  await setAppState('active');
  expect(screen.queryByText('Notifications are off')).toBeNull();
  expect(environment.notifier.schedule).toHaveBeenCalledWith('08:00');
});

test('permission granted while the app is closed starts the reminder at launch', async () => {
  const environment = await openProfile({ scenario: { permissionResponse: 'denied' } });
  await pressButton('Open Settings');
  await updateScenario(environment, { permissionResponse: 'granted' });
  const { notifier } = await restartApp(environment);
  expect(notifier.schedule).toHaveBeenCalledWith('08:00');
});

test('the hint remains after a denial that Android reports as undetermined', async () => {
  const { notifier } = await openProfile();
  notifier.requestPermission.mockResolvedValue('denied');
  notifier.getPermission.mockResolvedValue('undetermined');
  await toggleReminder();
  await setAppState('background');
  await setAppState('active');
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('a tap on the notification opens Today', async () => {
  const { notifier } = await openProfile();
  await pressButton('Credits');
  await act(async () => notifier.tapNotification());
  await advanceTime();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
