import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { Refusal } from '../../platform/refusal';
import { isDiskFault } from './disk';
import { sendFile } from './download';
import { createReceiver } from './receive';
import { createUploadKeeper } from './upload';

export function mediaRoutes(route: Route, context: Context): void {
  const receive = createReceiver(context.settings.MEDIA_DIR);
  const keep = createUploadKeeper(context);

  route(
    endpoints.uploadMedia,
    async ({ caller, request, response }) => {
      try {
        const file = await receive(request, response);
        return await context.admission.aheadOfFullSyncs(() =>
          keep(caller, file),
        );
      } catch (error) {
        if (!isDiskFault(error)) {
          throw error;
        }
        request.log.error({ err: error }, 'the media folder refused a file');
        throw new Refusal('unavailable');
      }
    },
    { takesOwnTurn: true },
  );

  route(endpoints.getMedia, ({ caller, params, response }) =>
    sendFile(context, caller, params, response),
  );
  route(agencyEndpoints.getMedia, ({ caller, params, query, response }) =>
    sendFile(context, caller, { ...params, ...query }, response),
  );
}
