interface Authorization {
  code: string;
  codeVerifier: string;
}

export interface BrowserSignIn {
  /**
   * Runs the server's OAuth code flow, with PKCE, in the system's in-app sheet.
   * `unknown_agency`: the server sent back the error `sso_not_set_up`.
   */
  authorize: (
    agencySlug: string,
  ) => Promise<
    | ({ outcome: 'authorized' } & Authorization)
    | { outcome: 'cancelled' | 'unknown_agency' | 'failed' }
  >;
}
