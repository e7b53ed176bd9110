import { STAFF_ROLES } from '@callmark/contract';
import { AGENCY, LOGINS, PASSWORD, STAFF } from '../../../sample/people';
import { LINKED_PERSON, UNLINKED_PERSON } from '../../../sign-in/people';
import { Action } from '../parts/Action';
import { ConsoleLink } from '../parts/ConsoleLink';
import { Group } from '../parts/Group';
import { Row } from '../parts/Row';
import { signInOnPhone } from '../phone-window';

export function LoginsPage(): React.JSX.Element {
  return (
    <>
      <Group
        title="The app"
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
        title="The console"
        hint="With the same password. A browser is signed in as one of these at a time."
      >
        {STAFF_ROLES.map(role => (
          <Row key={role} title={STAFF[role].email} facts={[STAFF[role].about]}>
            <ConsoleLink as={role}>Open</ConsoleLink>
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
