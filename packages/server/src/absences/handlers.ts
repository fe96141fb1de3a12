import {
  type Absence,
  approveAbsence,
  type Changes,
  rejectAbsence,
  requestAbsence,
  withdrawAbsence,
} from '@worktime/domain';
import { eq, or } from 'drizzle-orm';
import { handler, type Subject } from '../pipeline/handler.ts';
import type { Member } from '../pipeline/member.ts';
import { namedPerson } from '../team/store.ts';
import { saveAbsence, selectAbsences } from './store.ts';
import { absences } from './tables.ts';

const onAbsences = {
  async load(
    { id }: { id: string },
    { tx }: Member,
    userId: string,
  ): Promise<{ absences: readonly Absence[] }> {
    return {
      absences: await selectAbsences(tx, or(eq(absences.userId, userId), eq(absences.id, id))),
    };
  },
  save: ({ record }: Changes<Absence>, { tx }: Member) => saveAbsence(tx, record),
};

const onAnyAbsence = {
  ...onAbsences,
  async subject({ id }: { id: string }, { tx, actor }: Member): Promise<Subject> {
    const [absence] = await selectAbsences(tx, eq(absences.id, id));
    return { userId: absence?.userId ?? actor.id };
  },
};

export const absenceHandlers = {
  request: handler({
    ...onAbsences,
    subject: namedPerson,
    name: 'absence.request',
    action: requestAbsence,
  }),
  withdraw: handler({ ...onAnyAbsence, name: 'absence.withdraw', action: withdrawAbsence }),
  approve: handler({ ...onAnyAbsence, name: 'absence.approve', action: approveAbsence }),
  reject: handler({ ...onAnyAbsence, name: 'absence.reject', action: rejectAbsence }),
};
