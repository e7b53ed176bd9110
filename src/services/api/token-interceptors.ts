import type { AxiosInstance } from 'axios';
import { refusalIn } from './read-reply';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Marks the second try of a request, so that a 401 causes only one refresh. */
    afterRefresh?: boolean;
  }
}

interface TokenSource {
  accessToken: () => string;
  refresh: () => Promise<void>;
}

/** Sends the access token with each request. After a 401, refreshes it and tries once more. */
export function addTokenInterceptors(
  http: AxiosInstance,
  { accessToken, refresh }: TokenSource,
): void {
  const authorization = (): string => `Bearer ${accessToken()}`;

  http.interceptors.request.use(config => {
    config.headers.setAuthorization(authorization());
    return config;
  });

  http.interceptors.response.use(async response => {
    const { config } = response;
    if (
      config.afterRefresh ||
      refusalIn(response)?.code !== 'unauthenticated'
    ) {
      return response;
    }
    // Another request may have refreshed the token since this one was sent.
    if (config.headers.get('Authorization') === authorization()) {
      await refresh();
    }
    return http.request({ ...config, afterRefresh: true });
  });
}
