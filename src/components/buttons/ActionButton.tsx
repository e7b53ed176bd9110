import type { Action } from '../../hooks/useAction';
import { Notice } from '../feedback/Notice';
import { Stack } from '../layout/Stack';
import { Button } from './Button';

interface ActionButtonProps {
  label: string;
  action: Action;
}

/** Runs an action that works offline, and says above itself why it did not. */
export function ActionButton({
  label,
  action,
}: ActionButtonProps): React.JSX.Element {
  return (
    <Stack gap="md">
      <Notice message={action.error} />
      <Button label={label} busy={action.busy} onPress={action.run} />
    </Stack>
  );
}
