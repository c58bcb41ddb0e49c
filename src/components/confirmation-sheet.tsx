import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SecondaryButton } from '@/components/ui/secondary-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  /** Replaces the Cancel button where declining has an effect of its own. */
  alternative?: { label: string; onPress: () => void };
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  alternative = { label: 'Cancel', onPress: onClose },
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="muted" className="mt-2">
        {message}
      </Text>
      <View className="mt-6 gap-2">
        <SecondaryButton isDestructive label={confirmLabel} onPress={onConfirm} />
        <SecondaryButton {...alternative} />
      </View>
    </Sheet>
  );
}
