import type { Credentials } from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import { jsonArray, jsonObject } from '../../platform/db/json';
import { documents } from '../documents/tables';
import { talent } from '../talent/tables';
import { qualificationChecks } from './tables';

/** For a query on talent: the documents and checks that could show the person to hold a qualification. */
export const CREDENTIALS: {
  [Name in keyof Credentials]: SQL<Credentials[Name]>;
} = {
  documents: jsonArray(
    jsonObject({
      qualificationId: documents.qualificationId,
      status: documents.status,
      expiresOn: documents.expiresOn,
    }),
    sql`from ${documents} where ${documents.talentId} = ${talent.id} and ${documents.qualificationId} is not null`,
  ),
  checks: jsonArray(
    jsonObject({
      qualificationId: qualificationChecks.qualificationId,
      expiresOn: qualificationChecks.expiresOn,
    }),
    sql`from ${qualificationChecks} where ${qualificationChecks.talentId} = ${talent.id}`,
  ),
};
