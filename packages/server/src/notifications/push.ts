import { type Instant, pathOfNews } from '@worktime/domain';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { isSignedIn } from '../auth/sessions.ts';
import { sessions } from '../auth/tables.ts';
import type { Transaction } from '../platform/database/database.ts';
import type { Job } from '../platform/jobs.ts';
import { type NotificationKey, readMessage } from './message.ts';

/** Expo knows only some minutes later whether Apple or Google accepted a message. */
const RECEIPT_DELAY_SECONDS = 15 * 60;

/** A push message holds 4 kB at most, and the whole text is in the app. */
const LONGEST_BODY = 500;

const expo = new Expo();

/** A token belongs to one sign-in, so on a shared phone only the present user's news arrives. */
export async function savePushToken(
  tx: Transaction,
  sessionId: string,
  token: string,
): Promise<void> {
  await forgetTokens(tx, [token]);
  await tx.update(sessions).set({ pushToken: token }).where(eq(sessions.id, sessionId));
}

async function pushTokensOf(tx: Transaction, userId: string, now: Instant): Promise<string[]> {
  const devices = await tx
    .select({ token: sessions.pushToken })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), isNotNull(sessions.pushToken), isSignedIn(now)));
  return devices.flatMap(({ token }) => token ?? []);
}

export const pushNotification: Job<NotificationKey> = {
  name: 'push-notification',
  async run({ orgId, id }, { database, jobs, now }) {
    const { message, tokens } = await database.transaction({ orgId }, async (tx) => {
      const found = await readMessage(tx, id);
      return { message: found, tokens: found ? await pushTokensOf(tx, found.userId, now()) : [] };
    });
    // A phone has already shown its own reminder of a forgotten timer.
    if (!message || message.news.kind === 'timer_running' || tokens.length === 0) return;
    const content = {
      title: message.title,
      body: message.body.slice(0, LONGEST_BODY),
      data: { path: pathOfNews(message.news) },
    };
    const tickets = await expo.sendPushNotificationsAsync(tokens.map((to) => ({ ...content, to })));

    const tokenOfTicket: Record<string, string> = {};
    for (const [index, ticket] of tickets.entries()) {
      if (ticket.status === 'ok') tokenOfTicket[ticket.id] = tokens[index] ?? '';
    }
    await database.transaction({ orgId }, async (tx) => {
      await forgetTokens(
        tx,
        tokens.filter((_token, index) => isDead(tickets[index])),
      );
      if (Object.keys(tokenOfTicket).length === 0) return;
      await jobs.send(
        tx,
        checkPushReceipts,
        { orgId, tokenOfTicket },
        { afterSeconds: RECEIPT_DELAY_SECONDS },
      );
    });
    const throttled = tickets.every((ticket) => ticket.status === 'error' && !isDead(ticket));
    if (throttled) throw new Error('Expo accepted none of the messages');
  },
};

export const checkPushReceipts: Job<{ orgId: string; tokenOfTicket: Record<string, string> }> = {
  name: 'check-push-receipts',
  async run({ orgId, tokenOfTicket }, { database }) {
    const receipts = await expo.getPushNotificationReceiptsAsync(Object.keys(tokenOfTicket));
    const dead = Object.entries(tokenOfTicket).filter(([ticket]) => isDead(receipts[ticket]));
    await database.transaction({ orgId }, (tx) =>
      forgetTokens(
        tx,
        dead.map(([, token]) => token),
      ),
    );
  },
};

function isDead(answer: ExpoPushTicket | ExpoPushReceipt | undefined): boolean {
  return answer?.status === 'error' && answer.details?.error === 'DeviceNotRegistered';
}

async function forgetTokens(tx: Transaction, tokens: string[]): Promise<void> {
  await tx.update(sessions).set({ pushToken: null }).where(inArray(sessions.pushToken, tokens));
}
