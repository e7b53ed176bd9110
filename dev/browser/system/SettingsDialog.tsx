import { changeWorld, useWorld } from '../world';
import { PERMISSION_LABELS } from '../world-state';
import { SystemDialog } from './SystemDialog';

interface SettingsDialogProps {
  onClose: () => void;
}

/** The app's page in the phone's settings. */
export function SettingsDialog({
  onClose,
}: SettingsDialogProps): React.JSX.Element {
  const world = useWorld();
  return (
    <SystemDialog name="Phone settings" shape="page" onDismiss={onClose}>
      <header>
        <button onClick={() => onClose()}>Done</button>
        <h2>Settings</h2>
      </header>
      <fieldset className="switches">
        <legend>Allow Callmark to use</legend>
        {PERMISSION_LABELS.map(([name, label]) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              checked={world[name] === 'granted'}
              onChange={({ target }) =>
                changeWorld({ [name]: target.checked ? 'granted' : 'blocked' })
              }
            />
          </label>
        ))}
      </fieldset>
    </SystemDialog>
  );
}
