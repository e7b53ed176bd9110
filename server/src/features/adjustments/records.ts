import { type Adjustment, adjustmentSchema } from '@callmark/contract';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { adjustments } from './tables';

export const adjustmentJson = jsonOf(adjustments, adjustmentSchema);

export const adjustmentList: ListSpec<Adjustment> = {
  table: adjustments,
  json: adjustmentJson,
  filters: matching(adjustments, 'shiftId', 'talentId'),
};
