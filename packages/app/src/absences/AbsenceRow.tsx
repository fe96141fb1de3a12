import { type Absence, periodOf } from '@worktime/domain';
import type { ReactNode } from 'react';
import { statusTones } from '../entries/EntryBadges.tsx';
import { Badge } from '../ui/Badge.tsx';
import { ListRow } from '../ui/Band.tsx';
import { Row } from '../ui/Layout.tsx';
import { useWords } from '../ui/words.ts';

export function AbsenceBadge({ absence: { status } }: { absence: Absence }): ReactNode {
  return (
    <Badge
      label={useWords().t(`absences.statuses.${status}`)}
      tone={status === 'withdrawn' ? 'neutral' : statusTones[status]}
    />
  );
}

/** `name` is whose it is, for a manager. The children are its buttons. */
export function AbsenceRow({
  absence,
  name,
  children,
}: {
  absence: Absence;
  name?: string;
  children?: ReactNode;
}): ReactNode {
  const { t, format } = useWords();
  const type = t(`absences.types.${absence.type}`);
  const text = [name && type, format.period(periodOf(absence)), absence.note, absence.comment]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      title={name ?? type}
      text={text}
      aside={name === undefined && <AbsenceBadge absence={absence} />}
    >
      {children ? (
        <Row gap="s" wrap>
          {children}
        </Row>
      ) : null}
    </ListRow>
  );
}
