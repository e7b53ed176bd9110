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
import { byKey, talentEndpoint as talent } from '../endpoint';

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
  sync: talent('GET', '/sync', {
    summary: 'Read the first page of every list at once',
    query: query.pick({ updatedSince: true }),
    response: syncSchema,
  }),

  listNotifications: talent('GET', '/notifications', {
    summary: 'List my inbox',
    query,
    response: pageOf(notificationSchema),
  }),
  readNotifications: talent('POST', '/notifications/read', {
    summary: 'Mark notifications read',
    body: readNotificationsSchema,
  }),

  uploadMedia: talent('POST', '/media', {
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
