import { endpoints, wordRefusal } from '@callmark/contract';
import { inDays } from '../../../dev/sample/actors';
import { JOBS, timesOn } from '../../../dev/sample/jobs';
import { AGENCY, COLLEAGUES, LEAD } from '../../../dev/sample/people';
import {
  close,
  launchSignedIn,
  open,
  press,
  relaunch,
  see,
  signIn,
  type Step,
  type Tour,
} from '../steps';

const followInvitation: Step = ({ phone }) =>
  phone.launch('/invitation?email=dani%40crew.test&code=K7M2QX9P');

/** The server refuses the second agency's tokens. */
const endSecondSession: Step = async hand => {
  const { page, phone } = hand;
  const { accessToken, refreshToken } = (await phone.world()).secondVault!
    .tokens;
  await page.route(
    ({ pathname }) =>
      [endpoints.sync, endpoints.refresh].some(({ path }) =>
        pathname.endsWith(path),
      ),
    (route, request) =>
      request.headers().authorization?.endsWith(accessToken) ||
      request.postData()?.includes(refreshToken)
        ? route.fulfill({
            status: 401,
            json: wordRefusal('unauthenticated', 'en'),
          })
        : route.fallback(),
  );
  await relaunch(hand);
};

export const twoAgencies: Tour = {
  person: COLLEAGUES.twoAgencies,
  agency: AGENCY.slug,
  scenes: {
    'invitation-link': [followInvitation, see('auth.invitation.linked')],
    'add-agency': [press('common.back'), see('agencies.addMessage')],
    'second-agency': [
      ...signIn(COLLEAGUES.twoAgencies),
      ({ page }) => page.getByRole('radio').click(),
      see('agencies.arrival.signedIn'),
    ],
    'switch-agency': [open('Profile'), see('agencies.switch')],
    'sign-out-of-one': [press('profile.signOut.title')],
    'third-agency': [followInvitation, see('agencies.noRoom')],
    'session-ended': [close, endSecondSession, see('auth.signIn.expired')],
    'other-session-ended': [
      press('agencies.switch'),
      see('agencies.standing.expired'),
    ],
  },
};

/** The tour's own agency has booked the night of the sample's open shift. */
export const clash: Tour = {
  scenes: {
    'booked-elsewhere': [
      ({ agency, talent }) =>
        agency.addBooking(talent, {
          ...JOBS.concert.terms,
          ...timesOn(inDays(5), JOBS.concert, AGENCY.timezone),
        }),
      launchSignedIn,
      open('Profile'),
      press('agencies.add'),
      ...signIn(LEAD),
      see('agencies.arrival.signedIn'),
      open('Shift', { id: 'openShift' }),
      see('shifts.hints.overlaps_other_agency'),
    ],
    'apply-anyway': [
      press('shifts.apply.action'),
      see('agencies.clash.message'),
    ],
  },
};
