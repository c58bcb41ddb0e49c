import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/notice';
import { ListRow } from '@/components/ui/list-row';
import { useAdapters } from '@/hooks/use-adapters';

import { useReminder } from '../hooks/use-reminder';
import { SettingsGroup } from './settings-group';
import { SwitchRow } from './switch-row';

export function ReminderSettings(): ReactElement {
  const { TimePicker } = useAdapters();
  const { status, time, toggleReminder, setTime, openSettings } = useReminder();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(selectedTime: string): void {
    setIsPickerOpen(false);
    setTime(selectedTime);
  }

  return (
    <View className="gap-2">
      <SettingsGroup>
        <SwitchRow
          icon="bell"
          label="Daily reminder"
          isOn={status === 'on'}
          onToggle={toggleReminder}
        />
        <ListRow
          icon="clock"
          label="Reminder time"
          description={time}
          trailingIcon="chevron-right"
          onPress={() => setIsPickerOpen(true)}
        />
      </SettingsGroup>
      {status === 'blocked' && (
        <Notice
          icon="bell-off"
          title="Notifications are off"
          message="To enable the reminder, allow notifications for Irongall in Settings. The prompt is still on Today."
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      )}
      {isPickerOpen && (
        <TimePicker time={time} onConfirm={confirmTime} onCancel={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}
