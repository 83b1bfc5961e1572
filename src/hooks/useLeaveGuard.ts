import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useConfirmation } from './useConfirmation';

type Navigate = () => void;

/**
 * While `isChanged`, blocks leaving the screen and calls `onLeaveAttempt` with
 * the blocked navigation. Returns a function that navigates without the guard.
 */
export function useLeaveGuard(
  isChanged: boolean,
  onLeaveAttempt: (continueLeaving: Navigate) => void,
): (navigate: Navigate) => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [exit, setExit] = useState<{ navigate: Navigate } | null>(null);

  // A covered screen is removed together with the flow above it, which has its own guard.
  usePreventRemove(isChanged && isFocused && !exit, ({ data }) =>
    onLeaveAttempt(() => navigation.dispatch(data.action)),
  );

  // The native stack must render without the guard before it accepts the navigation.
  useEffect(() => exit?.navigate(), [exit]);

  return navigate => setExit({ navigate });
}

/** A `useLeaveGuard` that asks whether to discard the changes. */
export function useDiscardGuard(
  isChanged: boolean,
): (navigate: Navigate) => void {
  const requestConfirmation = useConfirmation();
  return useLeaveGuard(isChanged, async continueLeaving => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here won’t be saved.',
      confirmLabel: 'Discard',
      dismissLabel: 'Keep editing',
    });
    if (isConfirmed) {
      continueLeaving();
    }
  });
}
