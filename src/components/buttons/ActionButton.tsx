import { type ComponentProps, useEffect, useState } from 'react';
import type { Action } from '../../hooks/useAction';
import { DOUBLE_TAP_MS } from '../../themes/metrics';
import { Notice } from '../feedback/Notice';
import { Stack } from '../layout/Stack';
import { Button } from './Button';

export interface ActionButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'icon' | 'small' | 'disabled'
> {
  action: Omit<Action, 'reset'>;
}

/** Runs an action, and says above itself why it did not work. */
export function ActionButton({
  action,
  ...button
}: ActionButtonProps): React.JSX.Element {
  // Taking the last error away moves the button, so it stays until a double tap is over.
  const [lastError, setLastError] = useState<string>();
  useEffect(() => {
    if (lastError) {
      const timer = setTimeout(() => setLastError(undefined), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [lastError]);

  return (
    <Stack gap="md">
      {!button.disabled && <Notice message={lastError ?? action.error} />}
      <Button
        {...button}
        busy={action.busy || lastError !== undefined}
        onPress={() => {
          setLastError(action.error);
          void action.run();
        }}
      />
    </Stack>
  );
}
