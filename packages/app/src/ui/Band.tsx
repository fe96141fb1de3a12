import { Children, createContext, Fragment, isValidElement, type ReactNode, use } from 'react';
import { View, type ViewStyle } from 'react-native';
import { type OnPress, usePress } from './Button.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Row, Stack } from './Layout.tsx';
import { Text } from './Text.tsx';
import { type Colour, RADIUS, space, TARGET, type Tone, toneColours, useColours } from './theme.ts';
import { Touch } from './Touch.tsx';

/** True on a phone's page, where bands run from edge to edge. */
export const EdgeToEdge = createContext(false);

export function useBand(ground: Colour = 'surface'): ViewStyle {
  const colours = useColours();
  const edges = use(EdgeToEdge)
    ? { borderTopWidth: 1, borderBottomWidth: 1 }
    : { borderWidth: 1, borderRadius: RADIUS };
  return {
    ...edges,
    overflow: 'hidden',
    backgroundColor: colours[ground],
    borderColor: colours[ground === 'surface' ? 'line' : ground],
  };
}

/** Lines up what stands between bands with the text inside them. */
export function Inset({ children }: { children: ReactNode }): ReactNode {
  return <Stack style={use(EdgeToEdge) && { paddingHorizontal: space.l }}>{children}</Stack>;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColours().line }} />;
}

interface BandProps {
  title?: string;
  /** Stands at the end of the title's row. */
  aside?: ReactNode;
  /** For free content. Without it the children are rows, with a line between them. */
  padded?: boolean;
  children: ReactNode;
}

export function Band({ title, aside, padded, children }: BandProps): ReactNode {
  const band = useBand();
  const rows = Children.toArray(children).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
  return (
    <Stack gap="s">
      {title !== undefined && (
        <Inset>
          <Row>
            <Text size="heading" level={2} grow>
              {title}
            </Text>
            {aside}
          </Row>
        </Inset>
      )}
      <EdgeToEdge value={false}>
        <Stack gap={padded ? 'l' : 'none'} pad={padded ? 'l' : undefined} style={band}>
          {padded ? children : rows}
        </Stack>
      </EdgeToEdge>
    </Stack>
  );
}

interface RowProps {
  title: string;
  text?: string;
  icon?: IconName;
  /** Stands at the row's end. */
  aside?: ReactNode;
  /** Stands under the text. */
  children?: ReactNode;
  onPress?: OnPress;
  isCurrent?: boolean;
}

export function ListRow({
  title,
  text,
  icon,
  aside,
  children,
  onPress,
  isCurrent,
}: RowProps): ReactNode {
  const colours = useColours();
  const [press] = usePress(() => onPress?.());
  const content = (
    <Row
      style={{ minHeight: TARGET + space.xs, paddingHorizontal: space.l, paddingVertical: space.m }}
    >
      {icon && <Icon name={icon} />}
      <Stack gap="xs" grow>
        <View>
          <Text size="strong">{title}</Text>
          {text ? (
            <Text size="small" colour="muted">
              {text}
            </Text>
          ) : null}
        </View>
        {children}
      </Stack>
      {aside}
      {onPress && <Icon name="next" size={16} />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touch onPress={press} style={isCurrent && { backgroundColor: colours.accentSoft }}>
      {content}
    </Touch>
  );
}

const toneIcons: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  success: 'success',
  warning: 'warning',
  danger: 'warning',
};

interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

export function Banner({
  text,
  tone = 'info',
  icon = toneIcons[tone],
  children,
}: BannerProps): ReactNode {
  const { text: colour, ground } = toneColours(tone);
  return (
    <Stack
      role={tone === 'danger' ? 'alert' : undefined}
      style={[useBand(ground), { paddingHorizontal: space.l, paddingVertical: space.m }]}
    >
      <Row top>
        <Icon name={icon} colour={colour} />
        <Text grow>{text}</Text>
      </Row>
      {children ? (
        <Row gap="s" wrap>
          {children}
        </Row>
      ) : null}
    </Stack>
  );
}
