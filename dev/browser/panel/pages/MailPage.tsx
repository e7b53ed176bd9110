import { useAgencyState } from '../agency-state';
import { Group } from '../parts/Group';
import { Row } from '../parts/Row';

export function MailPage(): React.JSX.Element {
  const { mail, format } = useAgencyState();
  return (
    <Group
      title="Mail"
      hint="What the server has sent since it started. None of it leaves this computer."
      empty="No mail yet. Invite somebody, or reset a password."
    >
      {mail.map(({ id, to, subject, text, sentAt }) => (
        <Row
          key={id}
          title={subject}
          facts={[`To ${to} · ${format.time(sentAt)}`, <samp>{text}</samp>]}
        />
      ))}
    </Group>
  );
}
