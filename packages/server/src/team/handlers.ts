import {
  type Changes,
  createInvite,
  createWorkType,
  type Organisation,
  Refusal,
  removeTerms,
  revokeInvite,
  updateOrganisation,
  updateProfile,
  updateUser,
  updateWorkType,
  type User,
  type WorkType,
} from '@worktime/domain';
import { eq } from 'drizzle-orm';
import { handler, type Subject } from '../pipeline/handler.ts';
import type { Member } from '../pipeline/member.ts';
import { sqlState, UNIQUE_VIOLATION } from '../platform/database/database.ts';
import { saveAndMailInvite } from './invites.ts';
import { listWorkTypes, readTeam, readUser } from './store.ts';
import { invites, organisations, users, workTypes } from './tables.ts';

const onTeam = {
  subject: (): Subject => 'organisation',
  load: (_input: unknown, member: Member) => readTeam(member),
};

const onWorkTypes = {
  subject: (): Subject => 'organisation',
  load: (_input: unknown, { tx }: Member) => listWorkTypes(tx),
  save: ({ record }: Changes<WorkType>, { tx }: Member) =>
    tx
      .insert(workTypes)
      .values(record)
      .onConflictDoUpdate({ target: [workTypes.orgId, workTypes.id], set: record }),
};

async function saveUser({ record }: Changes<User>, { tx }: Member): Promise<void> {
  try {
    await tx.update(users).set(record).where(eq(users.id, record.id));
  } catch (error) {
    throw sqlState(error) === UNIQUE_VIOLATION ? new Refusal('member_elsewhere') : error;
  }
}

export const teamHandlers = {
  updateOrganisation: handler({
    ...onTeam,
    name: 'organisation.update',
    action: updateOrganisation,
    save: ({ record }: Changes<Organisation>, { tx }) =>
      tx.update(organisations).set(record).where(eq(organisations.id, record.id)),
  }),
  createInvite: handler({
    ...onTeam,
    name: 'invite.create',
    action: createInvite,
    save: ({ record }, member) => saveAndMailInvite(record, member),
  }),
  revokeInvite: handler({
    ...onTeam,
    name: 'invite.revoke',
    action: revokeInvite,
    save: ({ record }, { tx }) => tx.delete(invites).where(eq(invites.id, record.id)),
  }),
  updateUser: handler({ ...onTeam, name: 'user.update', action: updateUser, save: saveUser }),
  removeTerms: handler({
    ...onTeam,
    name: 'user.removeTerms',
    action: removeTerms,
    save: saveUser,
  }),
  updateProfile: handler({
    name: 'profile.update',
    action: updateProfile,
    // The organisation's lock, since managers change the same row under it.
    subject: () => 'organisation',
    load: (_input, { tx, actor }) => readUser(tx, actor.id),
    save: saveUser,
  }),
  createWorkType: handler({ ...onWorkTypes, name: 'workType.create', action: createWorkType }),
  updateWorkType: handler({ ...onWorkTypes, name: 'workType.update', action: updateWorkType }),
};
