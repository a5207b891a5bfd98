import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirm } from './questions';

/** A screen that a link opened has nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Asks before unsaved text is left, by button or by swipe. Gives a way to leave unasked. */
export function useLeaveGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isSaved.current) return leave();
    void confirm({
      title: 'Discard your changes?',
      body: 'What you typed here has not been saved.',
      yes: 'Discard',
      no: 'Keep editing',
    }).then((isSure) => isSure && leave());
  });

  return (leave = goBack) => {
    isSaved.current = true;
    leave();
  };
}
