import { selectDrafts, selectOutbox } from '../../redux/selectors/outbox';
import { selectChosenLanguage } from '../../redux/selectors/preferences';
import {
  selectFormsById,
  selectShiftsById,
} from '../../redux/selectors/records';
import {
  selectAgency,
  selectEndedSession,
  selectProfile,
  selectUnlockEnabled,
} from '../../redux/selectors/session';
import type { RootState } from '../../redux/store/store';
import type { EndedSession } from '../../redux/types/session';
import type { Context } from '../context';

export type ClosedAccount = Pick<EndedSession, 'talentId' | 'agencyName'>;

function namesInUnsentWork(state: RootState): EndedSession['names'] {
  const names: EndedSession['names'] = {};
  const drafts = Object.values(selectDrafts(state)).map(draft =>
    'formId' in draft ? draft : draft.answers,
  );
  for (const work of [...selectOutbox(state), ...drafts]) {
    const shift =
      'shiftId' in work && selectShiftsById(state)[String(work.shiftId)];
    const form =
      'formId' in work && selectFormsById(state)[String(work.formId)];
    if (shift) {
      names[shift.id] = shift.title;
    }
    if (form) {
      names[form.id] = form.name;
      for (const { key, label } of form.fields) {
        names[`${form.id}/${key}`] = label;
      }
    }
  }
  return names;
}

/** Call it before the cache is cleared. Null when nobody is signed in. */
export function describeEnding(
  state: RootState,
  cause: EndedSession['cause'],
): EndedSession | null {
  const agency = selectAgency(state);
  const profile = selectProfile(state);
  return (
    agency &&
    profile && {
      cause,
      talentId: profile.id,
      personName: `${profile.firstName} ${profile.lastName}`.trim(),
      agencyName: agency.name,
      agencySlug: agency.slug,
      timezone: agency.timezone,
      language: selectChosenLanguage(state),
      hasPassword: profile.hasPassword,
      gated: selectUnlockEnabled(state),
      names: namesInUnsentWork(state),
    }
  );
}

/** For an account that a sign-in found closed, with as much as the phone still knows of it. */
export function describeClosed(
  { store, device }: Context,
  closed: ClosedAccount,
): EndedSession {
  const state = store.getState();
  const known = describeEnding(state, 'closed') ?? selectEndedSession(state);
  return {
    personName: '',
    timezone: device.locale.timeZone(),
    hasPassword: true,
    gated: true,
    names: {},
    ...(known?.talentId === closed.talentId && known),
    ...closed,
    language: selectChosenLanguage(state),
    cause: 'closed',
  };
}
