import { randomUUID } from 'node:crypto';
import { local } from '../../../domain/src/testing/time.ts';

export const PASSWORD = 'correct horse battery';

export const newEmail = () => `${randomUUID()}@example.com`;

/** Someone who uses the HTTP API. */
export class Person {
  constructor(server) {
    this.server = server;
  }

  static async register(server, details) {
    const person = new Person(server);
    const registration = { email: newEmail(), password: PASSWORD, language: 'en', ...details };
    person.email = registration.email;
    return person.adopt(await person.ok('POST /auth/register', registration));
  }

  adopt({ accessToken, refreshToken, user }) {
    return Object.assign(this, { accessToken, refreshToken, id: user.id, orgId: user.orgId });
  }

  /** Exactly one request, with the token as it is. */
  async send(route, body, headers = {}) {
    const [method, path] = route.split(' ');
    const response = await fetch(`${this.server.url}${path}`, {
      method,
      headers: {
        ...(this.accessToken && { Authorization: `Bearer ${this.accessToken}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const answer = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      headers: response.headers,
      body: answer,
      code: answer.error?.code,
    };
  }

  /** Signs in again first if the test has moved the clock past the token. */
  async call(route, body) {
    const reply = await this.send(route, body);
    if (reply.code !== 'signed_out' || !this.email) return reply;
    const login = await this.send('POST /auth/login', { email: this.email, password: PASSWORD });
    if (login.status === 200) this.adopt(login.body);
    return this.send(route, body);
  }

  async ok(route, body) {
    const reply = await this.call(route, body);
    if (reply.status >= 300)
      throw new Error(`${route}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  async hire(details = {}, role = 'employee') {
    const email = details.email ?? newEmail();
    const { code } = await this.ok('POST /invites', { email, role });
    return Person.register(this.server, { displayName: role, email, inviteCode: code, ...details });
  }

  /** `work('2027-01-11 08:00', '16:00')`, in Helsinki time. */
  work(start, end, more = {}) {
    const until = end.includes(' ') ? end : `${start.slice(0, 10)} ${end}`;
    return this.ok('POST /entries', { start: local(start), end: local(until), ...more });
  }

  async sync(actions, more = {}) {
    const batch = { userId: this.id, sentAt: this.server.clock.now, actions, ...more };
    return (await this.ok('POST /sync', batch)).results;
  }

  async entries(from = '2027-01-01', to = '2027-01-31') {
    return (await this.ok(`GET /entries?from=${from}&to=${to}&userId=${this.id}&limit=1000`)).items;
  }

  async decide(decision, person, monday, more = {}) {
    const { version } = await this.ok(`GET /weeks/${monday}?userId=${person.id}`);
    return this.call(`POST /weeks/${monday}/${decision}`, { userId: person.id, version, ...more });
  }
}

/** A queued action, made at a Helsinki time. */
export function action(type, at, data) {
  return { clientId: randomUUID(), type, at: local(at), data };
}
