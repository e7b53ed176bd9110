import { agencyEndpoints, endpoints } from '@callmark/contract';
import { COLLEAGUES, LEAD, PASSWORD } from '../../../dev/sample/people';
import { detailsOf, LINKED_PERSON } from '../../../dev/sign-in/people';
import {
  answer,
  back,
  close,
  fill,
  leadingTo,
  open,
  press,
  relaunch,
  see,
  seeAlert,
  set,
  signIn,
  stallSync,
  type Step,
  type Tour,
} from '../steps';

const findNoAgency: Step = ({ page }) =>
  page.route(
    `**${endpoints.login.path}`,
    route => route.fulfill({ json: { agency: null, profile: null } }),
    { times: 1 },
  );

export const signingIn: Tour = {
  scenes: {
    'sign-in': [leadingTo('SignIn', relaunch)],
    'sign-in-language': [press('profile.language.title')],
    'single-sign-on': [
      close,
      leadingTo('SingleSignOn', press('auth.signIn.sso')),
    ],
    invitation: [
      back,
      leadingTo('SetPassword', press('auth.signIn.invitation')),
    ],
    'invitation-refused': [
      fill('auth.email', 'sam@crew.test'),
      fill('auth.code.label', 'K7M2QX9P'),
      fill('auth.newPassword', PASSWORD),
      press('auth.invitation.submit'),
      seeAlert,
    ],
    'forgotten-password': [
      back,
      leadingTo('ForgottenPassword', press('auth.signIn.forgotten')),
    ],
    'code-in-hand': [press('auth.forgotten.haveCode')],
    'code-sent': [
      back,
      fill('auth.email', 'sam@crew.test'),
      press('auth.forgotten.submit'),
      see('auth.reset.message'),
    ],
    'sign-in-errors': [relaunch, press('auth.signIn.submit')],
    'sign-in-refused': [...signIn({ email: 'sam@crew.test' }), seeAlert],
    'sign-in-offline': [
      set({ signal: 'offline' }),
      see('common.needsConnection'),
    ],
    'not-invited': [
      set({ signal: 'online' }),
      findNoAgency,
      ...signIn(COLLEAGUES.unlinked),
      see('auth.notInvited.title'),
    ],
    closed: [
      press('auth.notInvited.back'),
      ...signIn(COLLEAGUES.unlinked),
      see('auth.closed.allSent'),
    ],
    'choose-agency': [
      press('common.done'),
      ...signIn(COLLEAGUES.twoAgencies),
      see('auth.signIn.chooseAgency'),
    ],
    'unlock-offer': [
      close,
      set({ biometry: 'face' }),
      stallSync,
      ...signIn(LEAD),
      see('auth.offer.message'),
    ],
    'shifts-loading': [press('auth.offer.accept')],
    'open-loading': [press('common.tabs.Open', 'tab')],
    'open-never-loaded': [set({ signal: 'offline' })],
    locked: [relaunch, answer('Fail'), see('auth.lock.failed')],
    'locked-password': [press('auth.lock.instead.password')],
  },
};

const signOn: Step = async hand => {
  await press('auth.signIn.sso')(hand);
  await fill('auth.sso.shortName', hand.agency.slug)(hand);
  await press('common.continue')(hand);
  await hand.page
    .frameLocator('[title="Agency sign-in"]')
    .getByRole('button', { name: LINKED_PERSON.lastName })
    .click();
};

/** Someone who came in by single sign-on, and so has no password. */
export const signOnOnly: Tour = {
  async prepare({ agency }) {
    await agency.call(agencyEndpoints.addTalent, {
      body: detailsOf(LINKED_PERSON),
    });
    return {};
  },
  scenes: {
    'unknown-agency': [
      relaunch,
      press('auth.signIn.sso'),
      fill('auth.sso.shortName', 'nobody'),
      press('common.continue'),
      seeAlert,
    ],
    'fingerprint-offer': [
      set({ biometry: 'fingerprint' }),
      relaunch,
      signOn,
      see('auth.offer.message'),
    ],
    'profile-no-password': [
      press('auth.offer.accept'),
      see('shifts.empty'),
      open('Profile'),
    ],
    'locked-no-password': [relaunch, answer('Fail'), see('auth.lock.failed')],
    'locked-sign-on': [press('auth.lock.instead.sso')],
  },
};
