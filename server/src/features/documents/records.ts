import {
  type Day,
  dayOf,
  documentSchema,
  type TalentDocument,
} from '@callmark/contract';
import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { AgencyRules } from '../../platform/caller';
import { jsonOf } from '../../platform/db/json';
import { opaqueParam } from '../../platform/db/opaque-param';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { documents } from './tables';

/** The contract's `documentStatusOn`, in SQL so that a list can filter by it. */
function statusOn(today: Day | Placeholder): SQL {
  return sql`case when ${documents.expiresOn} < ${today} then 'expired' else ${documents.status} end`;
}

function documentJson(today: Day | Placeholder): SQL<TalentDocument> {
  return jsonOf(documents, documentSchema, { status: statusOn(today) });
}

export function documentJsonToday(agency: AgencyRules): SQL<TalentDocument> {
  return documentJson(dayOf(Date.now(), agency.timezone));
}

const TODAY = sql.placeholder('today');
const STATUS = opaqueParam('status', 'text');

export const documentList: ListSpec<TalentDocument> = {
  table: documents,
  json: documentJson(TODAY),
  filters: {
    ...matching(documents, 'talentId'),
    status: sql`${statusOn(TODAY)} = ${STATUS}`,
  },
  // Expiry is not stored, so only the other statuses have an index.
  parts: filters =>
    filters.includes('status')
      ? [
          { where: sql`${documents.status} = ${STATUS}` },
          { where: sql`${STATUS} = 'expired'` },
        ]
      : [{ where: sql`true` }],
  values: agency => ({ today: dayOf(Date.now(), agency.timezone) }),
};
