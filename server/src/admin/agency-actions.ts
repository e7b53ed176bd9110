import { apiKeyReplacementSchema, newAgencySchema } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { rotateApiKey } from '../features/agencies/api-keys';
import { createAgency } from '../features/agencies/create-agency';
import { agencyJson } from '../features/agencies/records';
import { agencies } from '../features/agencies/tables';
import { ssoProviders } from '../features/sso/tables';
import { brokenConstraint } from '../platform/db/errors';
import { SettingsError } from '../platform/settings';
import { type AgencyOption, readOptions } from './options';
import { namedAgency, run } from './run';

export function create(options: unknown): Promise<void> {
  return run(async db => {
    const fields = readOptions(newAgencySchema, options);
    try {
      return await createAgency(db, fields);
    } catch (error) {
      throw brokenConstraint(error) === 'agencies_slug'
        ? new SettingsError(`--slug: Another agency has "${fields.slug}".`)
        : error;
    }
  });
}

export function list(): Promise<void> {
  return run(async db => {
    const rows = await db
      .select({ agency: agencyJson, ssoIssuer: ssoProviders.issuer })
      .from(agencies)
      .leftJoin(ssoProviders, eq(ssoProviders.agencyId, agencies.id))
      .orderBy(agencies.slug);
    return rows.map(({ agency, ssoIssuer }) => ({ ...agency, ssoIssuer }));
  });
}

export function rotateKey(options: AgencyOption): Promise<void> {
  return run(async db => {
    const { graceHours } = readOptions(apiKeyReplacementSchema, options);
    const agency = await namedAgency(db, options);
    return rotateApiKey(db, { kind: 'admin', agency }, graceHours);
  });
}
