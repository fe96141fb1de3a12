import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon.tsx';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';
import { space, type Tone, toneColours, useColours } from './theme.ts';

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const { text, ground } = toneColours(tone);
  const style = {
    backgroundColor: useColours()[ground],
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: 3,
    flexShrink: 1,
  };
  return (
    <Row gap="xs" style={style}>
      {icon && <Icon name={icon} colour={text} size={14} />}
      <Text size="label" colour={text}>
        {label}
      </Text>
    </Row>
  );
}
