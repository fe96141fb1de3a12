import { fields } from '@worktime/domain/schemas';
import { type } from 'arktype';
import { Expo } from 'expo-server-sdk';
import { memberRoute } from '../pipeline/routes.ts';
import { pageOfRows } from '../platform/http/page.ts';
import type { Route } from '../platform/http/route.ts';
import { savePushToken } from './push.ts';
import { markRead, newestNotifications } from './store.ts';

const pushToken = type(/^[!-~]{1,200}$/).narrow((token) => Expo.isExpoPushToken(token));

export const notificationRoutes: Route[] = [
  memberRoute({
    method: 'GET',
    path: '/notifications',
    summary: 'Your notifications, newest first',
    who: 'employee',
    input: fields.page,
    handle: async (query, member) => pageOfRows(await newestNotifications(member, query), query),
  }),
  memberRoute({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark all your notifications as read',
    who: 'employee',
    input: fields.input,
    async handle(_input, member) {
      await markRead(member);
      return {};
    },
  }),
  memberRoute({
    method: 'POST',
    path: '/notifications/push-token',
    summary: 'Have notifications pushed to this device while it is signed in',
    who: 'employee',
    input: fields.input.merge({ token: pushToken }),
    async handle({ token }, { tx, claims }) {
      await savePushToken(tx, claims.sessionId, token);
      return {};
    },
  }),
];
