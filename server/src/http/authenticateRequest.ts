import type { Request } from 'express';
import type { ServerDependencies } from '../dependencies.ts';
import { findSessionUser } from '../modules/auth/sessions.ts';
import type { User } from '../modules/users/tables.ts';
import { ApiError } from './ApiError.ts';
import type { Access } from './defineRoute.ts';

export function readBearerToken(request: Request): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export async function authenticateRequest(
  request: Request,
  access: Access,
  dependencies: ServerDependencies,
): Promise<User | null> {
  if (access === 'public') return null;
  const token = readBearerToken(request);
  if (!token && access === 'optional') return null;

  const user = token && (await findSessionUser(dependencies, token));
  if (!user) throw new ApiError(401, 'unauthenticated', 'A valid bearer token is required');
  if (access === 'staff' && !user.isStaff) throw new ApiError(403, 'staff_only', 'This route requires isStaff');
  return user;
}
