export interface Settings {
  /** The server's address, with no trailing slash. */
  apiUrl: string;
  version: string;
  /** Sent with a push token. */
  platform: string;
}

export interface Locale {
  /** The person's languages, best first, as tags such as `es-MX`. */
  languages: () => string[];
  /** The phone's own zone. Times are shown in the agency's. */
  timeZone: () => string;
}
