import {
  type Application,
  endpoints,
  type HoursQuery,
} from '@callmark/contract';
import type { Context } from '../context';
import type { Sync } from '../sync/sync';
import type { BodyInput } from './body-input';
import { createCacheWriter } from './cache-writer';

export interface Bookings {
  apply: (shiftId: string) => Promise<Application>;
  withdraw: (applicationId: string) => Promise<Application>;
  confirm: (applicationId: string) => Promise<Application>;
  release: (applicationId: string, reason: string) => Promise<Application>;
  queryHours: (query: BodyInput<'queryHours'>) => Promise<HoursQuery>;
}

export function createBookings(context: Context, sync: Sync): Bookings {
  const { call } = context.api;
  const applications = createCacheWriter(context, sync, 'applications');
  const queries = createCacheWriter(context, sync, 'hoursQueries');
  return {
    apply: shiftId =>
      applications.create({ shiftId }, body => call(endpoints.apply, { body })),

    withdraw: id =>
      applications.change(
        call(endpoints.withdrawApplication, { params: { id } }),
      ),

    confirm: id =>
      applications.change(
        call(endpoints.confirmBooking, { params: { id }, body: {} }),
      ),

    async release(id, reason) {
      const application = await applications.change(
        call(endpoints.releaseBooking, { params: { id }, body: { reason } }),
      );
      // The shift's spots, and what it shows this person, may have changed too.
      void sync.refresh();
      return application;
    },

    queryHours: query =>
      queries.create(query, body => call(endpoints.queryHours, { body })),
  };
}
