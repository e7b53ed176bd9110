import { endpoints } from '@callmark/contract';
import { COLLEAGUES, LEAD } from '../../../dev/sample/people';
import {
  answer,
  back,
  close,
  leadingTo,
  press,
  relaunch,
  see,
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
    'single-sign-on': [leadingTo('SingleSignOn', press('auth.signIn.sso'))],
    invitation: [
      back,
      leadingTo('SetPassword', press('auth.signIn.invitation')),
    ],
    'forgotten-password': [
      back,
      leadingTo('ForgottenPassword', press('auth.signIn.forgotten')),
    ],
    'sign-in-errors': [back, press('auth.signIn.submit')],
    'not-invited': [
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
