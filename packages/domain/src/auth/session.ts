import type { Invite, User } from '../team/user.ts';

export interface SignedIn {
  accessToken: string;
  /** Absent for the web app, which gets it as an HttpOnly cookie. */
  refreshToken?: string;
  user: Pick<User, 'id' | 'orgId' | 'role'>;
}

/** Comes with a `deactivated` refusal. Its token is good only for delivering earlier punches. */
export interface Handover {
  userId: string;
  accessToken: string;
}

/** What the holder of an invite code sees before accepting it. */
export interface Invitation extends Pick<Invite, 'email' | 'role'> {
  organisationName: string;
}

/** An invite as its manager sees it. */
export interface SharedInvite extends Invite {
  code: string;
  link: string;
}
