import {
  type AvailabilitySlot,
  endpoints,
  type TimeOff,
} from '@callmark/contract';
import type { Context } from '../context';
import type { Sync } from '../sync/sync';
import { createRecorder } from './recorder';
import type { Typed } from './typed';

export interface Availability {
  addSlot: (slot: Typed<'createSlot'>) => Promise<AvailabilitySlot>;
  editSlot: (
    id: string,
    changes: Typed<'editSlot'>,
  ) => Promise<AvailabilitySlot>;
  deleteSlot: (id: string) => Promise<void>;
  requestTimeOff: (days: Typed<'requestTimeOff'>) => Promise<TimeOff>;
  deleteTimeOff: (id: string) => Promise<void>;
}

export function createAvailability(context: Context, sync: Sync): Availability {
  const { call } = context.api;
  const slots = createRecorder(context, sync, 'availability');
  const timeOff = createRecorder(context, sync, 'timeOff');
  return {
    addSlot: slot =>
      slots.create(slot, body => call(endpoints.createSlot, { body })),
    editSlot: (id, body) =>
      slots.change(call(endpoints.editSlot, { params: { id }, body })),
    deleteSlot: id =>
      slots.remove(id, call(endpoints.deleteSlot, { params: { id } })),
    requestTimeOff: days =>
      timeOff.create(days, body => call(endpoints.requestTimeOff, { body })),
    deleteTimeOff: id =>
      timeOff.remove(id, call(endpoints.deleteTimeOff, { params: { id } })),
  };
}
