import type { z } from 'zod';

/** One HTTP call. The server's validation, the app's client and the OpenAPI document all read this. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Left out, the call is for signed-in owners. */
  access?: 'public' | 'moderator';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out, the call answers 204. */
  response?: z.ZodType;
}

export type Endpoints = Record<string, Endpoint>;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type EndpointInput<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
};

/** What a handler receives, once it is checked and tidied. */
export type CheckedInput<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
};

export type EndpointReply<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;
