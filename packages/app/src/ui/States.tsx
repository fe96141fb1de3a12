import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button, type OnPress } from './Button.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Stack } from './Layout.tsx';
import { Text } from './Text.tsx';
import { useColours } from './theme.ts';
import { useWords } from './words.ts';

export function Loading(): ReactNode {
  return (
    <Stack pad="xxl">
      <ActivityIndicator aria-label={useWords().t('common.loading')} color={useColours().accent} />
    </Stack>
  );
}

interface EmptyProps {
  icon: IconName;
  title?: string;
  text: string;
  /** The first action. */
  children?: ReactNode;
}

export function Empty({ icon, title, text, children }: EmptyProps): ReactNode {
  return (
    <Stack gap="s" pad="xl" style={{ alignItems: 'center' }}>
      <Icon name={icon} size={32} colour="accent" />
      {title !== undefined && (
        <Text size="heading" align="center">
          {title}
        </Text>
      )}
      <Text colour="muted" align="center">
        {text}
      </Text>
      {children}
    </Stack>
  );
}

export function Failed({ text, onRetry }: { text: string; onRetry: OnPress }): ReactNode {
  return (
    <Empty icon="offline" text={text}>
      <Button label={useWords().t('common.retry')} onPress={onRetry} />
    </Empty>
  );
}
