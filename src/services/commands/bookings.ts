import {
  type Application,
  endpoints,
  type HoursQuery,
  type Offer,
  type Shift,
} from '@callmark/contract';
import { isFinalRefusal } from '../api/errors';
import type { Context } from '../context';
import type { Sync } from '../sync/sync';
import type { BodyInput } from './body-input';
import { createCacheWriter } from './cache-writer';

/** The shift as it was on screen. If its terms have changed since, the server refuses with `changed`. */
type Seen = Pick<Shift, 'id' | 'termsVersion'>;

type Answer = (applicationId: string, seen: Seen) => Promise<Application>;

/** When the server refuses a change to an application, the cache has caught up by the time the call rejects. */
export interface Bookings {
  /** The answer is `booked` where an offer or the shift itself books at once. */
  apply: (seen: Seen) => Promise<Application>;
  withdraw: (applicationId: string) => Promise<Application>;
  /** Accepts new terms, and any offer of the shift. */
  accept: Answer;
  confirm: Answer;
  release: (
    applicationId: string,
    release: BodyInput<'releaseBooking'>,
  ) => Promise<Application>;
  takeBackRelease: Answer;
  declineOffer: (offerId: string) => Promise<Offer>;
  queryHours: (query: BodyInput<'queryHours'>) => Promise<HoursQuery>;
}

export function createBookings(context: Context, sync: Sync): Bookings {
  const { call } = context.api;
  const applications = createCacheWriter(context, sync, 'applications');
  const offers = createCacheWriter(context, sync, 'offers');
  const queries = createCacheWriter(context, sync, 'hoursQueries');

  async function onceCaughtUp(error: unknown): Promise<never> {
    if (isFinalRefusal(error)) {
      await sync.refresh();
    }
    throw error;
  }

  const change = (answer: Promise<Application>): Promise<Application> =>
    applications.change(answer).catch(onceCaughtUp);

  /** For a change that reaches other records: the shift's spots and contact, an offer or an application. */
  function andRefresh<Item>(record: Item): Item {
    void sync.refresh();
    return record;
  }

  const answerWith =
    (name: 'accept' | 'confirmBooking' | 'takeBackRelease'): Answer =>
    (id, { termsVersion }) =>
      change(call(endpoints[name], { params: { id }, body: { termsVersion } }));

  return {
    async apply({ id: shiftId, termsVersion }) {
      const application = await applications
        .create({ shiftId, termsVersion }, body =>
          call(endpoints.apply, { body }),
        )
        .catch(onceCaughtUp);
      return application.status === 'booked'
        ? andRefresh(application)
        : application;
    },

    withdraw: id =>
      change(call(endpoints.withdrawApplication, { params: { id } })),

    accept: (id, seen) => answerWith('accept')(id, seen).then(andRefresh),
    confirm: answerWith('confirmBooking'),
    takeBackRelease: answerWith('takeBackRelease'),

    release: (id, body) =>
      change(call(endpoints.releaseBooking, { params: { id }, body })).then(
        andRefresh,
      ),

    declineOffer: id =>
      offers
        .change(call(endpoints.declineOffer, { params: { id } }))
        .then(andRefresh),

    queryHours: query =>
      queries.create(query, body => call(endpoints.queryHours, { body })),
  };
}
