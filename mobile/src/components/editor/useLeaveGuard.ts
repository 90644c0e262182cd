import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { holdPageOpen } from '../../device/pageExit';
import { askFirst } from '../../lib/prompts';

/** Asks before any way off the screen, while `loss` says what would be lost. */
export function useLeaveGuard(loss: string): void {
  const navigation = useNavigation();
  const guarded = loss !== '';

  usePreventRemove(guarded, async ({ data }) => {
    const discard = await askFirst({
      title: 'Leave without saving?',
      message: loss,
      action: 'Discard',
      cancel: 'Keep editing',
      destructive: true,
    });
    if (discard) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => (guarded ? holdPageOpen() : undefined), [guarded]);
}
