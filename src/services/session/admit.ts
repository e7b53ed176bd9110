import {
  type Cause,
  type Profile,
  type SignInResult,
  wordRefusal,
} from '@callmark/contract';
import type { ParseKeys } from 'i18next';
import { otherThan } from '../../device/slots';
import { translatorFor } from '../../i18n/i18n';
import { foundClosed, foundNotInvited } from '../../redux/reducers/session';
import { selectSlot } from '../../redux/selectors/agencies';
import { selectLanguage } from '../../redux/selectors/preferences';
import {
  selectEndedSession,
  selectProfile,
  selectSessionStatus,
} from '../../redux/selectors/session';
import { RefusalError } from '../api/errors';
import type { Context } from '../context';
import type { Occupant, Slots } from '../slots/slots';
import { type ClosedAccount, describeClosed } from './ended-session';
import type { Logouts } from './logouts';

/** Who has a slot. */
interface Holder {
  /** Also for a session that has ended. */
  id?: string;
  /** Only while signed in or locked. */
  profile?: Profile | null;
  signedIn?: boolean;
}

type Place = 'here' | 'there' | 'alone' | 'alreadyHere' | 'noRoom';

function holderOf(occupant: Occupant | undefined): Holder {
  if (!occupant) {
    return {};
  }
  const state = occupant.store.getState();
  const status = selectSessionStatus(state);
  const signedIn = status === 'signed_in';
  return {
    id: selectProfile(state)?.id ?? selectEndedSession(state)?.talentId,
    profile: signedIn || status === 'locked' ? selectProfile(state) : null,
    signedIn,
  };
}

/** `here` is the slot whose screens the person used. If it is held, they signed in at its lock. */
function placeFor(
  { id, agencyId, email }: Profile,
  { here, there }: { here: Holder; there: Holder },
  endedOthers: boolean,
): Place {
  if (id === here.id) {
    return 'here';
  }
  if (id === there.id && (here.profile || !there.signedIn || endedOthers)) {
    return 'there';
  }
  const held = [here.profile, there.profile];
  const sameAgency = held.some(each => each?.agencyId === agencyId);
  if (!here.profile && there.profile) {
    return sameAgency ? 'alreadyHere' : 'here';
  }
  if (sameAgency || !held.some(each => each?.email === email)) {
    // Somebody else has the phone, and gets nothing of the owner's.
    return 'alone';
  }
  return there.profile ? 'noRoom' : 'there';
}

/**
 * Acts on the server's answer to a sign-in: finds the account its slot, and shows it.
 * `endedOthers` says that this sign-in ended the account's other sessions.
 */
export async function admit(
  context: Context,
  { slots, logouts }: { slots: Slots; logouts: Logouts },
  result: SignInResult,
  endedOthers: boolean,
): Promise<void> {
  const { store } = context;
  const own = await slots.open(selectSlot(store.getState()));
  const other = slots.all().find(each => each !== own);
  const holders = { here: holderOf(own), there: holderOf(other) };

  function refuse(cause: Cause, key: ParseKeys, agency?: string): RefusalError {
    const language = selectLanguage(store.getState());
    const reason = translatorFor(language)(key, { agency });
    return new RefusalError({ ...wordRefusal(cause, language), reason });
  }

  async function showClosed(closed: ClosedAccount): Promise<void> {
    const target = other && closed.talentId === holders.there.id ? other : own;
    const { id, profile } = holderOf(target);
    if (profile && id !== closed.talentId) {
      throw refuse('account_closed', 'auth.closed.message', closed.agencyName);
    }
    await target.sessionManager.end(
      describeClosed({ ...context, store: target.store }, closed),
    );
    target.store.dispatch(foundClosed());
    await slots.show(target.slot);
  }

  if (!result.profile) {
    if (result.closed) {
      return showClosed(result.closed);
    }
    if (holders.here.profile) {
      throw refuse('bad_credentials', 'auth.notInvited.title');
    }
    store.dispatch(foundNotInvited());
    return;
  }

  const place = placeFor(result.profile, holders, endedOthers);
  if (place === 'alreadyHere' || place === 'noRoom') {
    await logouts.add(result.refreshToken, context);
    throw refuse('duplicate', `agencies.${place}`, result.agency.name);
  }
  if (place === 'alone') {
    await other?.sessionManager.end();
  }
  const slot = place === 'there' ? otherThan(own.slot) : own.slot;
  await (await slots.open(slot)).sessionManager.begin(result);
  await slots.show(slot, 'signedIn');
}
