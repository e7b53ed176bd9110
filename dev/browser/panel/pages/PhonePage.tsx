import { changeWorld, useWorld } from '../../world';
import { PERMISSION_LABELS, type World } from '../../world-state';
import { LINK_TITLES } from '../link-titles';
import { Action } from '../parts/Action';
import { Group } from '../parts/Group';
import { Row } from '../parts/Row';
import { Segments } from '../parts/Segments';
import { SwitchRow } from '../parts/SwitchRow';
import { relaunch } from '../phone-window';
import { PhoneNotifications } from './PhoneNotifications';

const POSITIONS = {
  at_venue: 'At the venue',
  away: '500 m away',
  vague: 'Poor accuracy',
  mocked: 'Mocked',
  no_fix: 'No fix',
  off: 'Switched off',
};

const TRIP_MS = 400;

/** On a phone these change in its settings, so the app leaves the screen and comes back. */
function changeInSettings(changes: Partial<World>): void {
  changeWorld({ ...changes, lifecycle: 'background' });
  setTimeout(() => changeWorld({ lifecycle: 'foreground' }), TRIP_MS);
}

export function PhonePage(): React.JSX.Element {
  const world = useWorld();

  return (
    <>
      <Group title="Phone">
        <Row title="System">
          <Segments
            name="System"
            value={world.platform}
            labels={{ android: 'Android', ios: 'iOS' }}
            onChange={platform => changeInSettings({ platform })}
          />
        </Row>
        <Row title="Position">
          <Segments
            name="Position"
            value={world.position}
            labels={POSITIONS}
            onChange={position => changeWorld({ position })}
          />
        </Row>
        <Row title="Biometrics">
          <Segments
            name="Biometrics"
            value={world.biometry ?? 'none'}
            labels={{ face: 'Face', fingerprint: 'Finger', none: 'None' }}
            onChange={kind =>
              changeInSettings({ biometry: kind === 'none' ? null : kind })
            }
          />
        </Row>
        {PERMISSION_LABELS.map(([name, label]) => (
          <Row key={name} title={label}>
            <Segments
              name={`${label} permission`}
              value={world[name]}
              labels={{
                askable: 'Ask',
                granted: 'Granted',
                blocked: 'Blocked',
              }}
              onChange={state => changeInSettings({ [name]: state })}
            />
          </Row>
        ))}
        <SwitchRow
          title="Exact alarms"
          on={world.exactAlarms}
          onChange={exactAlarms => changeInSettings({ exactAlarms })}
        />
        <SwitchRow
          title="Text at 200%"
          on={world.largeText}
          onChange={largeText => changeWorld({ largeText })}
        />
        <SwitchRow
          title="Uploads fail"
          on={world.uploadsToFail > 0}
          onChange={on =>
            changeWorld({ uploadsToFail: on ? Number.MAX_SAFE_INTEGER : 0 })
          }
        />
        <SwitchRow
          title="Storage full"
          on={world.storageFull}
          onChange={storageFull => changeWorld({ storageFull })}
        />
        <SwitchRow
          title="Push gateway"
          on={world.push}
          onChange={push => {
            changeWorld({ push });
            relaunch();
          }}
        />
        <Row title="The app">
          <Action
            label="To background"
            run={() => changeWorld({ lifecycle: 'background' })}
          />
          <Action label="Relaunch" run={relaunch} />
        </Row>
        <Row title="Background run">
          <Action
            label="Suspended"
            run={() =>
              changeWorld({ lifecycle: 'background', backgroundRun: 'running' })
            }
          />
          <Action
            label="Closed"
            run={() => {
              changeWorld({ backgroundRun: 'at_launch' });
              relaunch();
            }}
          />
        </Row>
      </Group>
      <Group
        title="Handed to other apps"
        empty="Links, directions and shares stop here."
      >
        {world.links.map(({ kind, target }, index) => (
          <Row key={index} title={LINK_TITLES[kind]} facts={[target]} />
        ))}
      </Group>
      <PhoneNotifications />
    </>
  );
}
