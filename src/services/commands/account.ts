import { endpoints, type Profile } from '@callmark/contract';
import { profileAnswered } from '../../redux/reducers/cache';
import { preferencesChanged } from '../../redux/reducers/preferences';
import { selectUnsentLanguage } from '../../redux/selectors/preferences';
import { selectProfile } from '../../redux/selectors/session';
import { coalesce } from '../../utils/concurrency';
import type { Context } from '../context';
import type { BodyInput } from './body-input';
import { type ArchiveOptions, saveDataArchive } from './data-archive';

type Details = BodyInput<'editProfile'>;

export interface AccountCommands {
  editProfile: (changes: Details) => Promise<Profile>;
  /** Sends only what was changed, so that it undoes nothing that the agency edited meanwhile. */
  saveDetails: (opened: Details, typed: Details) => Promise<void>;
  changePassword: (passwords: BodyInput<'changePassword'>) => Promise<void>;
  requestDeletion: () => Promise<Profile>;
  withdrawDeletionRequest: () => Promise<void>;
  /** False when the person cancels saving. */
  exportData: (options?: ArchiveOptions) => Promise<boolean>;
  /** The address of a new feed. Any earlier one stops working. */
  createCalendarFeed: () => Promise<string>;
  endCalendarFeed: () => Promise<void>;
}

interface AccountService extends AccountCommands {
  /** Gives the profile, and so the person's mail, a language that they have chosen. */
  sendLanguage: () => Promise<void>;
}

export function createAccount(context: Context): AccountService {
  const { api, store } = context;
  /** Fields whose last save got no answer, so that the server may hold either value. */
  const unanswered = new Set<string>();

  function record(profile: Profile): Profile {
    store.dispatch(profileAnswered(profile));
    return profile;
  }

  /** For a call that changes the profile without answering with it. */
  function note(changes: Partial<Profile>): void {
    const profile = selectProfile(store.getState());
    if (profile) {
      record({ ...profile, ...changes });
    }
  }

  const editProfile: AccountCommands['editProfile'] = body =>
    api.call(endpoints.editProfile, { body }).then(record);

  return {
    editProfile,
    exportData: options => saveDataArchive(context, options),
    changePassword: body => api.call(endpoints.changePassword, { body }),
    requestDeletion: () => api.call(endpoints.requestDeletion, {}).then(record),

    async saveDetails(opened, typed) {
      const changes = Object.entries(typed).filter(
        ([name, value]) =>
          value !== opened[name as keyof Details] || unanswered.has(name),
      );
      if (changes.length > 0) {
        changes.forEach(([name]) => unanswered.add(name));
        await editProfile(Object.fromEntries(changes));
        unanswered.clear();
      }
    },

    async withdrawDeletionRequest() {
      await api.call(endpoints.withdrawDeletionRequest, {});
      note({ deletionRequestedAt: null });
    },

    async createCalendarFeed() {
      const { url } = await api.call(endpoints.createCalendarFeed, {});
      note({ hasCalendarFeed: true });
      return url;
    },

    async endCalendarFeed() {
      await api.call(endpoints.endCalendarFeed, {});
      note({ hasCalendarFeed: false });
    },

    sendLanguage: coalesce(async () => {
      const language = selectUnsentLanguage(store.getState());
      if (language && api.tokens()) {
        await editProfile({ language });
        if (selectUnsentLanguage(store.getState()) === language) {
          store.dispatch(preferencesChanged({ language: 'system' }));
        }
      }
    }),
  };
}
