import { getClientOptions } from './client-options';

/** The origin of the browser app, for links that other devices open. The API server serves it. */
export function getWebAppOrigin(): string {
  return getClientOptions().baseUrl;
}
