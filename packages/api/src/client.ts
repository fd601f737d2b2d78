import {
  ENDPOINTS,
  type Endpoint,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
} from './endpoints.ts';
import { sendRequest, type ClientOptions, type RequestParts } from './transport.ts';

/** One method per endpoint, for example `client.joinGroup({ body: { code } })`. */
export type ApiClient = {
  [Name in EndpointName]: keyof EndpointRequest<Name> extends never
    ? () => Promise<EndpointResponse<Name>>
    : (request: EndpointRequest<Name>) => Promise<EndpointResponse<Name>>;
};

export function bindEndpoints(
  send: (endpoint: Endpoint, parts: RequestParts) => Promise<unknown>,
): ApiClient {
  const methods = Object.entries(ENDPOINTS).map(([name, endpoint]) => [
    name,
    (parts: RequestParts = {}) => send(endpoint, parts),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}

/** Creates a stateless client. `createSessionClient` adds token refresh. */
export function createApiClient(options: ClientOptions, accessToken?: string): ApiClient {
  return bindEndpoints((endpoint, parts) => sendRequest(options, endpoint, parts, accessToken));
}
