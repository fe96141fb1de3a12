import { orThrow, Refusal, type SyncReply } from '@worktime/domain';
import { syncRequest, validate } from '@worktime/domain/schemas';
import { readClaims } from '../auth/tokens.ts';
import { asMember } from '../pipeline/member.ts';
import { readInput, type Route } from '../platform/http/route.ts';
import { deliver } from './deliver.ts';
import { takeSnapshot } from './snapshot.ts';

export const syncRoute: Route = {
  method: 'POST',
  path: '/sync',
  summary: 'Deliver a device’s queued actions in order, and optionally get its snapshot',
  input: syncRequest,
  needsToken: true,
  async respond(request, services) {
    const receivedAt = services.now();
    const claims = await readClaims(request, services);
    const input = orThrow(validate(syncRequest, await readInput(request)));
    if (input.userId !== claims.userId) throw new Refusal('wrong_user');

    const reply: SyncReply = { results: [] };
    const batch = { claims, sentAt: input.sentAt, receivedAt };
    for (const action of input.actions) reply.results.push(await deliver(action, batch, services));
    if (input.snapshot || input.actions.length === 0) {
      reply.snapshot = await asMember(
        claims,
        services,
        async (member) => {
          // A leaver's device may hand in its punches, and gets nothing back.
          if (member.actor.deactivatedAt) throw new Refusal('deactivated');
          return input.snapshot ? takeSnapshot(member, input.olderWeek ?? null) : undefined;
        },
        { snapshot: true },
      );
    }
    return request.json(reply);
  },
};
