import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { type Space, space } from './theme.ts';

interface Props extends ViewProps {
  gap?: Space | 'none';
  pad?: Space;
  /** Takes the free room along its parent's direction. */
  grow?: boolean;
}

export function Stack({ gap = 'm', pad, grow, style, ...rest }: Props): ReactNode {
  const own = { gap: gap === 'none' ? 0 : space[gap], padding: pad && space[pad] };
  return <View {...rest} style={[own, grow && { flex: 1, minWidth: 0 }, style]} />;
}

export function Row({
  wrap,
  top,
  style,
  ...rest
}: Props & { wrap?: boolean; top?: boolean }): ReactNode {
  const own = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: top ? 'flex-start' : 'center',
  } as const;
  return <Stack {...rest} style={[own, style]} />;
}
