import { dayOf, endpoints, type Profile } from '@callmark/contract';
import { Buffer } from 'buffer/index.js';
import { profileAnswered } from '../../redux/reducers/cache';
import { selectLanguage } from '../../redux/selectors/preferences';
import { selectProfile } from '../../redux/selectors/session';
import { coalesce } from '../../utils/concurrency';
import type { Context } from '../context';
import type { BodyInput } from './body-input';

export interface AccountCommands {
  editProfile: (changes: BodyInput<'editProfile'>) => Promise<Profile>;
  changePassword: (passwords: BodyInput<'changePassword'>) => Promise<void>;
  requestDeletion: () => Promise<Profile>;
  /** False when the person cancels saving. */
  exportData: () => Promise<boolean>;
  /** The address of a new feed. Any earlier one stops working. */
  createCalendarFeed: () => Promise<string>;
}

interface AccountService extends AccountCommands {
  /** Has the person's mail written in the language that they use the app in. */
  sendLanguage: () => Promise<void>;
}

export function createAccount({ api, store, device }: Context): AccountService {
  function record(profile: Profile): Profile {
    store.dispatch(profileAnswered(profile));
    return profile;
  }

  const editProfile: AccountCommands['editProfile'] = body =>
    api.call(endpoints.editProfile, { body }).then(record);

  return {
    editProfile,
    changePassword: body => api.call(endpoints.changePassword, { body }),
    requestDeletion: () => api.call(endpoints.requestDeletion, {}).then(record),

    async exportData() {
      const data = await api.call(endpoints.exportData, {});
      const day = dayOf(data.exportedAt, data.agency.timezone);
      return device.files.save({
        name: `callmark-${day}.json`,
        mimeType: 'application/json',
        base64: Buffer.from(JSON.stringify(data, null, 2)).toString('base64'),
      });
    },

    createCalendarFeed: async () =>
      (await api.call(endpoints.createCalendarFeed, {})).url,

    sendLanguage: coalesce(async () => {
      const language = selectLanguage(store.getState());
      const profile = selectProfile(store.getState());
      if (profile && profile.language !== language) {
        await editProfile({ language });
      }
    }),
  };
}
