import { agencySchema } from '@callmark/contract';
import { jsonOf } from '../../platform/db/json';
import { agencies } from './tables';

export const agencyJson = jsonOf(agencies, agencySchema);

export const agencyRulesJson = jsonOf(
  agencies,
  agencySchema.omit({
    name: true,
    slug: true,
    phone: true,
    email: true,
    requireAuthenticator: true,
    updatedAt: true,
  }),
);
