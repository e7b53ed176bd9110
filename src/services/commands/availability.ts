import {
  type AvailabilitySlot,
  endpoints,
  type TimeOff,
} from '@callmark/contract';
import type { Context } from '../context';
import type { Sync } from '../sync/sync';
import type { BodyInput } from './body-input';
import { createCacheWriter } from './cache-writer';

export interface Availability {
  addSlot: (slot: BodyInput<'createSlot'>) => Promise<AvailabilitySlot>;
  editSlot: (
    id: string,
    changes: BodyInput<'editSlot'>,
  ) => Promise<AvailabilitySlot>;
  deleteSlot: (id: string) => Promise<void>;
  requestTimeOff: (days: BodyInput<'requestTimeOff'>) => Promise<TimeOff>;
  requestTakeBack: (id: string) => Promise<TimeOff>;
  deleteTimeOff: (id: string) => Promise<void>;
}

export function createAvailability(context: Context, sync: Sync): Availability {
  const { call } = context.api;
  const slots = createCacheWriter(context, sync, 'availability');
  const timeOff = createCacheWriter(context, sync, 'timeOff');
  return {
    addSlot: slot =>
      slots.create(slot, body => call(endpoints.createSlot, { body })),
    editSlot: (id, body) =>
      slots.change(call(endpoints.editSlot, { params: { id }, body })),
    deleteSlot: id =>
      slots.remove(id, call(endpoints.deleteSlot, { params: { id } })),
    requestTimeOff: days =>
      timeOff.create(days, body => call(endpoints.requestTimeOff, { body })),
    requestTakeBack: id =>
      timeOff.change(call(endpoints.requestTakeBack, { params: { id } })),
    deleteTimeOff: id =>
      timeOff.remove(id, call(endpoints.deleteTimeOff, { params: { id } })),
  };
}
