import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { type Colour, useColours } from './theme.ts';

export const fonts = { Archivo: Archivo_400Regular, ArchivoSemiBold: Archivo_600SemiBold };

/** A browser draws at once in its own font, and swaps when ours has come. */
const family = (name: keyof typeof fonts): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const typeScale = StyleSheet.create({
  small: { fontFamily: family('Archivo'), fontSize: 13, lineHeight: 18 },
  label: { fontFamily: family('ArchivoSemiBold'), fontSize: 13, lineHeight: 18 },
  body: { fontFamily: family('Archivo'), fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: family('ArchivoSemiBold'), fontSize: 15, lineHeight: 22 },
  heading: { fontFamily: family('ArchivoSemiBold'), fontSize: 17, lineHeight: 24 },
  title: {
    fontFamily: family('ArchivoSemiBold'),
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.4,
  },
  timer: {
    fontFamily: family('ArchivoSemiBold'),
    fontSize: 56,
    lineHeight: 62,
    letterSpacing: -1.5,
  },
});

interface Props extends Omit<TextProps, 'style'> {
  size?: keyof typeof typeScale;
  colour?: Colour;
  align?: 'center' | 'right';
  /** Takes the free width of its row. */
  grow?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2;
}

export function Text({
  size = 'body',
  colour = 'ink',
  align,
  grow,
  level,
  ...rest
}: Props): ReactNode {
  const colours = useColours();
  const style = [
    typeScale[size],
    styles.text,
    grow && styles.grow,
    { color: colours[colour], textAlign: align },
  ];
  return (
    <NativeText {...(level && { role: 'heading', 'aria-level': level })} {...rest} style={style} />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  grow: { flex: 1 },
});
