import { endpoints } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Route } from '../http/route';

export function healthRoutes(route: Route, { db }: Context): void {
  route(endpoints.health, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
}
