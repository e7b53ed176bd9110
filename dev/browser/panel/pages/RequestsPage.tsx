import { useAgencyState } from '../agency-state';
import { Action } from '../parts/Action';
import { Attachment } from '../parts/Attachment';
import { Group } from '../parts/Group';
import { Row } from '../parts/Row';
import { openRequests } from '../requests';

export function RequestsPage(): React.ReactNode {
  const agencyState = useAgencyState();
  const groups = openRequests(agencyState);
  if (groups.length === 0) {
    return (
      <Group
        title="Requests"
        empty="The phone has asked for nothing. Apply for a shift, or claim an expense."
      />
    );
  }
  return groups.map(([title, requests]) => (
    <Group key={title} title={title}>
      {requests.map(({ id, talentId, facts, mediaKey, answers }) => (
        <Row
          key={id}
          title={agencyState.nameOf(talentId)}
          facts={facts}
          leading={mediaKey && <Attachment mediaKey={mediaKey} />}
        >
          {answers.map((answer, index) => (
            <Action key={answer.label} primary={index === 0} {...answer} />
          ))}
        </Row>
      ))}
    </Group>
  ));
}
