import { type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { showFailure } from './feedback.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { type Colour, RADIUS, space, TARGET, useColours } from './theme.ts';
import { Touch } from './Touch.tsx';
import { useWords } from './words.ts';

const kinds = {
  primary: { ground: 'action', text: 'white' },
  secondary: { ground: 'surface', text: 'ink', border: 'outline' },
  quiet: { text: 'accent' },
  danger: { text: 'danger' },
  // On the deep bands.
  bright: { ground: 'white', text: 'night' },
  deep: { ground: 'deepRaised', text: 'white' },
} satisfies Record<string, Look>;

interface Look {
  ground?: Colour;
  text: Colour;
  border?: Colour;
}

export type OnPress = () => unknown;

/** Runs one press at a time, and tells the user if it fails. */
export function usePress(onPress: OnPress): [press: () => void, isBusy: boolean] {
  const words = useWords();
  const running = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const press = async (): Promise<void> => {
    if (running.current) return;
    running.current = true;
    // Work that ends at once shows no spinner.
    const slow = setTimeout(() => setBusy(true), 200);
    try {
      await onPress();
    } catch (error) {
      showFailure(error, words);
    }
    clearTimeout(slow);
    running.current = false;
    setBusy(false);
  };
  return [() => void press(), isBusy];
}

interface Props {
  label: string;
  onPress: OnPress;
  kind?: keyof typeof kinds;
  icon?: IconName;
  /** The punch button. */
  huge?: boolean;
  grow?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon,
  huge,
  grow,
  disabled,
}: Props): ReactNode {
  const colours = useColours();
  const [press, isBusy] = usePress(onPress);
  const { ground, text, border }: Look = kinds[kind];
  const painted = {
    backgroundColor: ground && colours[ground],
    borderColor: border ? colours[border] : 'transparent',
    opacity: disabled ? 0.45 : 1,
  };
  return (
    <Touch
      onPress={press}
      disabled={disabled}
      aria-busy={isBusy}
      style={[styles.button, huge && styles.huge, grow && styles.grow, painted]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colours[text]} />
      ) : (
        icon && <Icon name={icon} colour={text} size={huge ? 26 : 18} />
      )}
      <Text size={huge ? 'title' : 'strong'} colour={text} align="center">
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  colour = 'ink',
}: {
  label: string;
  icon: IconName;
  onPress: OnPress;
  colour?: Colour;
}): ReactNode {
  const [press] = usePress(onPress);
  return (
    <Touch onPress={press} aria-label={label} style={styles.icon}>
      <Icon name={icon} colour={colour} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  huge: { minHeight: 96, gap: space.m },
  grow: { flexGrow: 1 },
  icon: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
