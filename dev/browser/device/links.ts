import type { Links } from '../../../src/device/links';
import { changeWorld, readWorld } from '../world';
import type { OpenedLink } from '../world-state';

const KEPT = 5;

async function record(
  kind: OpenedLink['kind'],
  target: string,
): Promise<boolean> {
  changeWorld({
    links: [{ kind, target }, ...readWorld().links].slice(0, KEPT),
  });
  return true;
}

export const links: Links = {
  open: url => record('open', url),
  directions: ({ lat, lng }) => record('directions', `${lat},${lng}`),
  share: text => record('share', text),
  copy: text => record('copy', text),
};
