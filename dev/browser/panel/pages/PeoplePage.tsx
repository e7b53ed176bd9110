import type { Profile } from '@callmark/contract';
import { newStarter } from '../../../sample/people';
import { useAgencyState } from '../agency-state';
import { Action } from '../parts/Action';
import { Group } from '../parts/Group';
import { Row, type Tag } from '../parts/Row';

const STATUS_TAGS: Record<Profile['status'], Tag[]> = {
  active: [],
  invited: [['Invited', 'info']],
  deactivated: [['Deactivated', 'muted']],
  erased: [['Erased', 'muted']],
};

const INVITED = 'Invited. The code is in Mail.';

export function PeoplePage(): React.JSX.Element {
  const { api, talent, format, nameOf } = useAgencyState();
  return (
    <>
      <Group
        title="Deletion requests"
        empty="Nobody has asked. The request is in the app’s Profile."
      >
        {talent.map(
          ({ id, status, deletionRequestedAt }) =>
            deletionRequestedAt &&
            status !== 'erased' && (
              <Row
                key={id}
                title={nameOf(id)}
                facts={[`Asked on ${format.date(deletionRequestedAt)}`]}
              >
                <Action
                  primary
                  label="Erase"
                  done="Erased, keeping nameless pay totals."
                  run={() => api.eraseTalent({ params: { id } })}
                />
              </Row>
            ),
        )}
      </Group>
      <Group
        title="Talent"
        hint="An invitation ends any earlier password and sessions."
      >
        <Row title="Somebody new">
          <Action
            primary
            label="Add and invite"
            done={INVITED}
            run={() => api.addTalent({ body: newStarter(talent.length) })}
          />
        </Row>
        {talent.map(({ id, email, status }) => (
          <Row
            key={id}
            title={nameOf(id)}
            tags={STATUS_TAGS[status]}
            facts={[email]}
          >
            {status !== 'erased' && (
              <Action
                label="Invite"
                done={INVITED}
                run={() => api.inviteTalent({ params: { id } })}
              />
            )}
            {status === 'active' && (
              <Action
                label="Deactivate"
                done="Deactivated."
                run={() => api.deactivateTalent({ params: { id } })}
              />
            )}
          </Row>
        ))}
      </Group>
    </>
  );
}
