import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

interface DiscardGuard {
  isOpen: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Holds back leaving the screen while `hasChanges`. Returns the props of a ConfirmationSheet. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return {
    isOpen: blockedAction !== undefined,
    onConfirm: () => {
      setBlockedAction(undefined);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    onClose: () => setBlockedAction(undefined),
  };
}
