import { readBearerToken } from '../../http/authenticateRequest.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema, pageQuery } from '../../http/pagination.ts';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './inbox.ts';
import { registerDevice } from './registerDevice.ts';
import { deviceSchema, notificationSchema, unreadCountSchema } from './schemas.ts';
import { campaignRoutes } from './staffRoutes.ts';

export const notificationsRoutes = [
  defineRoute({
    method: 'post',
    path: '/me/devices',
    summary: "Register this session's native push token",
    access: 'user',
    body: deviceSchema,
    handle: ({ request, body }, dependencies) => registerDevice(dependencies, readBearerToken(request) ?? '', body),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: 'List the inbox, newest first',
    access: 'user',
    query: pageQuery,
    response: createPageSchema(notificationSchema),
    handle: ({ user, query }, dependencies) => listNotifications(dependencies, user.id, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    summary: 'Count the unread inbox entries, up to 100',
    access: 'user',
    response: unreadCountSchema,
    handle: ({ user }, dependencies) => countUnreadNotifications(dependencies, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark every inbox entry read',
    access: 'user',
    handle: ({ user }, dependencies) => markAllNotificationsRead(dependencies, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/{id}/read',
    summary: 'Mark an inbox entry read',
    access: 'user',
    params: idParams,
    handle: ({ user, params }, dependencies) => markNotificationRead(dependencies, user.id, params.id),
  }),
  ...campaignRoutes,
];
