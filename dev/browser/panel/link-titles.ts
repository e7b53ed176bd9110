import type { OpenedLink } from '../world-state';

export const LINK_TITLES: Record<OpenedLink['kind'], string> = {
  open: 'Opened a link',
  directions: 'Asked for directions',
  share: 'Shared',
  copy: 'Copied',
};
