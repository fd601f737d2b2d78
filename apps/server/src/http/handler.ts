import type { EndpointName, EndpointRequest, EndpointResponse, Endpoints } from '@money-quests/api';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context.ts';
import type { Caller } from '../sessions/token-service.ts';

export type HandlerRequest<Name extends EndpointName> = EndpointRequest<Name> & {
  caller: Endpoints[Name]['auth'] extends 'public' ? null : Caller;
  /** The client's IP address, taken from X-Forwarded-For behind a trusted proxy. */
  address: string;
  reply: FastifyReply;
};

/** A Buffer result is a response body that is already serialized as JSON. */
export type Handler<Name extends EndpointName> = (
  context: Context,
  request: HandlerRequest<Name>,
) => Promise<EndpointResponse<Name> | Buffer>;

export type Handlers = { [Name in EndpointName]: Handler<Name> };
