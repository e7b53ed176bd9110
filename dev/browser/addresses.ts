/** A window of this name shows the app alone. Any other shows the frame and the panel. */
export const PHONE_WINDOW = 'phone';

/** Selects what holds the place of a screen's body, which is drawn after its header. */
export const BODY_TO_COME = '[aria-busy=true]:empty';

/** What the preview's server answers besides the page. */
export const PREVIEW_PATHS = {
  /** A proxy to the real server, which so needs no cross-origin rules. */
  api: '/api',
  ssoReturn: '/signed-in.html',
  venue: '/world/venue',
  console: '/world/console',
  mail: '/world/mail',
  sample: '/world/sample',
} as const;
