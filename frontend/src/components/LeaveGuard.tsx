import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { ConfirmDialog } from './ui';

type DialogProps = Omit<ComponentProps<typeof ConfirmDialog>, 'onConfirm' | 'onCancel'>;

interface LeaveGuardProps extends DialogProps {
  isEnabled: boolean;
}

/** Asks before the back button, Android's back or iOS's swipe removes the screen. */
export function LeaveGuard({ isEnabled, ...dialogProps }: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmDialog
      {...dialogProps}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
