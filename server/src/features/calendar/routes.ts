import { endpoints, pathOf } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { endFeed, replaceFeed, writeFeed } from './feed';

export function calendarRoutes(route: Route, { db, settings }: Context): void {
  route(endpoints.createCalendarFeed, async ({ caller }) => {
    const secret = await replaceFeed(db, caller.talentId);
    return {
      url: settings.PUBLIC_URL + pathOf(endpoints.calendarFeed, { secret }),
    };
  });
  route(endpoints.endCalendarFeed, ({ caller }) =>
    endFeed(db, caller.talentId),
  );
  route(endpoints.calendarFeed, async ({ params, response }) => {
    const feed = await writeFeed(db, params.secret);
    response.type('text/calendar').send(feed);
  });
}
