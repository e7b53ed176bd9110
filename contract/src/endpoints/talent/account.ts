import * as z from 'zod';
import {
  deviceTokenSchema,
  passwordChangeSchema,
} from '../../schemas/accounts';
import { pageOf, pageQuerySchema as query } from '../../schemas/lists';
import { mediaSchema } from '../../schemas/media';
import {
  notificationSchema,
  readNotificationsSchema,
} from '../../schemas/notification';
import { profileChangesSchema, profileSchema } from '../../schemas/profile';
import { dataExportSchema, syncSchema } from '../../schemas/sync';
import {
  backgroundEndpoint as background,
  byKey,
  talentEndpoint as talent,
} from '../endpoint';

export const accountEndpoints = {
  getProfile: talent('GET', '/me', {
    summary: 'Read my profile',
    response: profileSchema,
  }),
  editProfile: talent('PATCH', '/me', {
    summary: 'Edit my personal details',
    body: profileChangesSchema,
    response: profileSchema,
  }),
  requestDeletion: talent('POST', '/me/deletion-request', {
    summary: 'Ask the agency to erase my data',
    response: profileSchema,
  }),
  withdrawDeletionRequest: talent('DELETE', '/me/deletion-request', {
    summary: 'Take back my request to be erased',
  }),
  changePassword: talent('POST', '/me/password', {
    summary: 'Change my password, ending my other sessions',
    body: passwordChangeSchema,
    refusals: ['too_many'],
  }),
  createCalendarFeed: talent('POST', '/me/calendar', {
    summary: 'Make a secret calendar feed, ending the old one',
    response: z.object({ url: z.string() }),
  }),
  endCalendarFeed: talent('DELETE', '/me/calendar', {
    summary: 'End my calendar feed',
  }),
  exportData: talent('GET', '/me/export', {
    summary: 'Download all my records',
    response: dataExportSchema,
  }),
  registerDeviceToken: talent('POST', '/device-tokens', {
    summary: "Register this session's push token",
    body: deviceTokenSchema,
  }),
  createBackgroundToken: talent('POST', '/me/background-token', {
    summary: 'Make a token for use while the app is locked',
    response: z.object({ token: z.string() }),
    description:
      "It can only upload a file, check in and out, submit a form, claim or correct an expense, add a document, and read `/notifications/news`. It ends with this session, and does not prolong it. A session's latest five work.",
  }),
  sync: talent('GET', '/sync', {
    summary: 'Read the first page of every list at once',
    query: query.pick({ updatedSince: true, limit: true }),
    response: syncSchema,
    description:
      'Without `updatedSince`, `shifts` and `applications` also hold the upcoming shifts that you applied for and those applications, even beyond `limit`. Only a few such syncs run at once: on `too_many`, wait for `Retry-After` and a little longer, at random.',
    refusals: ['too_many'],
  }),

  listNotifications: talent('GET', '/notifications', {
    summary: 'List my inbox',
    query,
    response: pageOf(notificationSchema),
  }),
  getNews: background('GET', '/notifications/news', {
    summary: 'Learn whether there is news',
    response: z.object({ ids: z.array(z.string()) }),
    description:
      "Only the ids of the past week's unread notifications of a booking, change, cancellation, offer or message: the latest 100.",
  }),
  readNotifications: talent('POST', '/notifications/read', {
    summary: 'Mark notifications read',
    body: readNotificationsSchema,
  }),

  uploadMedia: background('POST', '/media', {
    summary: 'Upload a JPEG, PNG or PDF',
    upload: true,
    response: mediaSchema,
    refusals: ['too_many'],
  }),
  getMedia: talent('GET', '/media/:key', {
    summary: 'Download one of my files',
    params: byKey,
    produces: 'application/octet-stream',
  }),
};
