import { api, type Request } from '../../api';

/** An application is booked as such, so that one withdrawn meanwhile is refused. */
export type BookingTarget =
  { applicationId: string } | { talentId: string; shiftId: string };

type Endpoint = typeof api.book | typeof api.bookDirectly;

export function endpointFor(target: BookingTarget): Endpoint {
  return 'applicationId' in target ? api.book : api.bookDirectly;
}

export function requestFor(
  target: BookingTarget,
  override?: { reason: string },
): Request<Endpoint> {
  const request: Request<typeof api.book> | Request<typeof api.bookDirectly> =
    'applicationId' in target
      ? { params: { id: target.applicationId }, body: { override } }
      : { body: { ...target, override } };
  return request;
}
