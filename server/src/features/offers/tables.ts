import { OFFER_STATUSES } from '@callmark/contract';
import { check, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { isOneOf } from '../../platform/db/columns';
import { shiftReference } from '../shifts/tables';
import { ownedColumns, ownedConstraints } from '../talent/ownership';

export const offers = pgTable(
  'offers',
  {
    ...ownedColumns,
    shiftId: uuid().notNull(),
    status: text({ enum: OFFER_STATUSES }).notNull().default('open'),
  },
  table => [
    ...ownedConstraints('offers', table),
    shiftReference('offers', table),
    unique('offers_once').on(table.shiftId, table.talentId),
    check('offers_status', isOneOf(table.status, OFFER_STATUSES)),
  ],
);

export const IS_OPEN = isOneOf(offers.status, ['open']);
