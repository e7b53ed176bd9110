import { AGENCY, LOGINS, PASSWORD } from '../../../sample/people';
import { LINKED_PERSON, UNLINKED_PERSON } from '../../../sign-in/people';
import { Action } from '../parts/Action';
import { Group } from '../parts/Group';
import { Row } from '../parts/Row';
import { signInOnPhone } from '../phone-window';

export function LoginsPage(): React.JSX.Element {
  return (
    <>
      <Group
        title="Test logins"
        hint={
          <>
            Every password is <code>{PASSWORD}</code>
          </>
        }
      >
        {LOGINS.map(({ email, about }) => (
          <Row key={email} title={email} facts={[about]}>
            <Action
              label="Sign in"
              run={() => signInOnPhone(email, PASSWORD)}
            />
          </Row>
        ))}
      </Group>
      <Group
        title="Single sign-on"
        hint={
          <>
            In the app, give the agency’s short name <code>{AGENCY.slug}</code>
          </>
        }
      >
        {[LINKED_PERSON, UNLINKED_PERSON].map(({ email, hint }) => (
          <Row key={email} title={email} facts={[hint]} />
        ))}
      </Group>
    </>
  );
}
