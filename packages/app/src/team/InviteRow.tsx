import type { SharedInvite } from '@worktime/domain';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { ListRow } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { showToast } from '../ui/feedback.ts';
import { Row } from '../ui/Layout.tsx';
import { Text } from '../ui/Text.tsx';
import { useWords } from '../ui/words.ts';
import { useWorkspace } from '../workspace/workspace.ts';

/** An open invite, which a manager can always pass on by hand. The children are further buttons. */
export function InviteRow({
  invite,
  children,
}: {
  invite: SharedInvite;
  children?: ReactNode;
}): ReactNode {
  const { t, format } = useWords();
  const date = format.date(useWorkspace().calendar.dateOf(invite.expiresAt));
  const copy = async (text: string): Promise<void> => {
    if (await setStringAsync(text)) showToast(t('team.copied'));
  };
  return (
    <ListRow
      title={invite.email}
      text={`${t(`role.${invite.role}`)} · ${t('team.validUntil', { date })}`}
    >
      <Text size="heading" selectable>
        {invite.code}
      </Text>
      <Row gap="s" wrap>
        <Button icon="copy" label={t('team.copyLink')} onPress={() => copy(invite.link)} />
        <Button icon="copy" label={t('team.copyCode')} onPress={() => copy(invite.code)} />
        {children}
      </Row>
    </ListRow>
  );
}
