import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PrimaryButton } from '@/components/ui/primary-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import type { TimePickerProps } from './time-picker';

interface TimePickerSheetProps extends TimePickerProps {
  renderInput: (time: string, onChange: (time: string) => void) => ReactElement;
}

/** Hosts an inline time input, whose changes count only once they are confirmed. */
export function TimePickerSheet({
  time,
  onConfirm,
  onCancel,
  renderInput,
}: TimePickerSheetProps): ReactElement {
  const [selectedTime, setSelectedTime] = useState(time);
  return (
    <Sheet isOpen isContentDraggable={false} onClose={onCancel}>
      <Text role="heading" variant="title">
        Reminder time
      </Text>
      <View className="items-center py-6">{renderInput(selectedTime, setSelectedTime)}</View>
      <PrimaryButton label="Set time" onPress={() => onConfirm(selectedTime)} />
    </Sheet>
  );
}
