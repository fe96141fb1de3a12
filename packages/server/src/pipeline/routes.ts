import { randomUUID } from 'node:crypto';
import { type Access, checkAccess, orThrow, Refusal, typedContext } from '@worktime/domain';
import { actionInputs, validate } from '@worktime/domain/schemas';
import type { Type } from 'arktype';
import type { Context } from 'hono';
import { readClaims } from '../auth/tokens.ts';
import { refusalResponse } from '../platform/http/errors.ts';
import { type Endpoint, readInput, type Route } from '../platform/http/route.ts';
import { type Handler, lockSubject, perform } from './handler.ts';
import { asMember, type Member } from './member.ts';

/** JSON, or a way to make the response once the transaction has ended. */
export type Answer = object | Respond;
export type Respond = (request: Context) => Response | Promise<Response>;

interface MemberRoute<Schema extends Type> extends Endpoint, Access {
  input: Schema;
  given?: string[];
  handle(input: Schema['infer'], member: Member): Promise<Answer>;
}

/** A route for active members. Sign-in, role and tier are checked before the input is. */
export function memberRoute<Schema extends Type>(route: MemberRoute<Schema>): Route {
  return {
    ...route,
    needsToken: true,
    async respond(request, services) {
      const claims = await readClaims(request, services);
      const given = route.given?.includes('id') ? { id: randomUUID() } : {};
      const raw = { ...(await readInput(request)), ...given };
      const work = (member: Member): Promise<Answer> => {
        request.set('language', member.language);
        if (member.actor.deactivatedAt) throw new Refusal('deactivated');
        orThrow(checkAccess(route, member));
        return route.handle(orThrow(validate(route.input, raw)), member);
      };
      const isRead = route.method === 'GET';
      const answer = await asMember(
        claims,
        services,
        work,
        isRead ? { snapshot: true } : undefined,
      );
      return isRespond(answer) ? answer(request) : request.json(answer, route.status);
    },
  };
}

function isRespond(answer: Answer): answer is Respond {
  return typeof answer === 'function';
}

interface ActionRoute<Stored> extends Endpoint {
  handler: Handler & { action: { decide(...all: never[]): { record: Stored } | Refusal } };
  /** How the changed record is shown, where that is not as it is stored. */
  present?: (record: Stored, member: Member) => object;
}

/** The REST door to an action. `/sync` is the other. A 201 route makes the new record's id. */
export function actionRoute<Stored extends object>(route: ActionRoute<Stored>): Route {
  const { handler, present = (record) => record } = route;
  return memberRoute({
    ...route,
    who: handler.action.who,
    tier: handler.action.tier,
    input: actionInputs[handler.name],
    given: route.status === 201 ? ['id'] : [],
    async handle(input, signedIn) {
      const locked = await lockSubject(handler, input, signedIn);
      const context = typedContext(locked.member, locked.member.now);
      const { record, refusal } = await perform(handler, input, locked, context);
      // Returned and not thrown, so that an edit that lost a race is still committed beside the winner.
      if (refusal) return (request) => refusalResponse(request, refusal);
      return present(record as Stored, locked.member);
    },
  });
}
