import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirm } from './questions';

/** A screen that a link opened has nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true, and calls
 * `onDiscard` if the user confirms. Returns a function that navigates without asking.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isSaved.current) return navigation.dispatch(data.action);
    void confirm({
      title: 'Discard your changes?',
      body: 'What you typed here has not been saved.',
      yes: 'Discard',
      no: 'Keep editing',
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });

  return (navigateAway = goBack) => {
    isSaved.current = true;
    navigateAway();
  };
}
