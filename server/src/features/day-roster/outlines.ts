import { personOutlineSchema, shiftOutlineSchema } from '@callmark/contract';
import { jsonOf } from '../../platform/db/json';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';

export const personOutlineJson = jsonOf(talent, personOutlineSchema);
export const shiftOutlineJson = jsonOf(shifts, shiftOutlineSchema);
