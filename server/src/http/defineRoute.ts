import type { Request, Response } from 'express';
import { z } from 'zod';
import type { ServerDependencies } from '../dependencies.ts';
import type { Language } from '../lib/language.ts';
import type { User } from '../modules/users/tables.ts';
import { parseInput } from './parseInput.ts';

/** `public` ignores the bearer token; `optional` reads it when present. */
export type Access = 'public' | 'optional' | 'user' | 'staff';
type UserFor = { public: null; optional: User | null; user: User; staff: User };

type ParameterSchema = z.ZodObject | undefined;
type BodySchema = z.ZodType | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteDescription<A = Access, Params = ParameterSchema, Query = ParameterSchema, Body = BodySchema> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An OpenAPI path template, such as `/orders/{id}`. */
  path: string;
  summary: string;
  access: A;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Defaults to `json`. With `multipart`, the handler reads the field `file` from the request stream itself. */
  bodyEncoding?: 'json' | 'form' | 'multipart';
  /** Defaults to 200, or 204 for a JSON route without `response`. */
  status?: number;
}

interface RouteInput<A extends Access, Params, Query, Body> {
  user: UserFor[A];
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  language: Language;
  request: Request;
  response: Response;
}

export interface Route extends RouteDescription {
  status: number;
  response?: z.ZodType;
  contentType?: string;
  respond(request: Request, response: Response, user: User | null, dependencies: ServerDependencies): Promise<void>;
}

function readRouteInput<A extends Access, Params, Query, Body>(
  description: RouteDescription,
  request: Request,
  response: Response,
  user: User | null,
) {
  return {
    user,
    params: description.params && parseInput(description.params, request.params),
    query: description.query && parseInput(description.query, request.query),
    body: description.body && parseInput(description.body, request.body ?? {}),
    language: request.acceptsLanguages('tr', 'en') === 'tr' ? 'tr' : 'en',
    request,
    response,
  } as RouteInput<A, Params, Query, Body>;
}

/** Defines a JSON route. `response` types the handler's result and removes every undeclared field from it. */
export function defineRoute<
  A extends Access,
  Params extends ParameterSchema = undefined,
  Query extends ParameterSchema = undefined,
  Body extends BodySchema = undefined,
  Result extends BodySchema = undefined,
>(
  definition: RouteDescription<A, Params, Query, Body> & {
    response?: Result;
    handle(
      input: RouteInput<A, Params, Query, Body>,
      dependencies: ServerDependencies,
    ): Promise<NoInfer<Result> extends z.ZodType ? z.input<NoInfer<Result>> : void>;
  },
): Route {
  const status = definition.status ?? (definition.response ? 200 : 204);
  const responseSchema = definition.response && z.compile(definition.response);
  return {
    ...definition,
    status,
    async respond(request, response, user, dependencies) {
      const result = await definition.handle(readRouteInput(definition, request, response, user), dependencies);
      if (responseSchema) response.status(status).json(responseSchema.parse(result));
      else response.status(status).end();
    },
  };
}

/** Defines a route whose handler writes the response itself: a page, a file or a redirect. */
export function defineRawRoute<
  A extends Access,
  Params extends ParameterSchema = undefined,
  Query extends ParameterSchema = undefined,
  Body extends BodySchema = undefined,
>(
  definition: RouteDescription<A, Params, Query, Body> & {
    contentType: string;
    handle(input: RouteInput<A, Params, Query, Body>, dependencies: ServerDependencies): Promise<void> | void;
  },
): Route {
  return {
    ...definition,
    status: definition.status ?? 200,
    async respond(request, response, user, dependencies) {
      await definition.handle(readRouteInput(definition, request, response, user), dependencies);
    },
  };
}
