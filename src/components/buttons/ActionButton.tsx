import type { ComponentProps } from 'react';
import type { Action } from '../../hooks/useAction';
import { Notice } from '../feedback/Notice';
import { Stack } from '../layout/Stack';
import { Button } from './Button';

export interface ActionButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'icon' | 'small' | 'disabled'
> {
  action: Action;
}

/** Runs an action, and says above itself why it did not work. */
export function ActionButton({
  action,
  ...button
}: ActionButtonProps): React.JSX.Element {
  return (
    <Stack gap="md">
      {!button.disabled && <Notice message={action.error} />}
      <Button {...button} busy={action.busy} onPress={action.run} />
    </Stack>
  );
}
