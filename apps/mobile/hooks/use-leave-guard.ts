import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '@/lib/confirm/questions';

/**
 * Asks before a screen with unsaved input is left. Returns a function to call after a save, which lets the
 * next navigation through.
 */
export function useLeaveGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (!released.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
