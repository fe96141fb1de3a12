import { type ReactNode, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useColours } from './theme.ts';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be pressed. It shows hover and press the same way on any ground. */
export function Touch({ style, children, ...rest }: Props): ReactNode {
  const colours = useColours();
  const [isHovered, setHovered] = useState(false);
  // React Native for Web presses only buttons with the space bar.
  const spaceBar = rest.role &&
    rest.role !== 'button' && {
      onKeyDown: (event: { key?: string; preventDefault(): void }) => {
        if (event.key !== ' ' || rest.disabled) return;
        event.preventDefault();
        (rest.onPress as (() => void) | undefined)?.();
      },
    };
  return (
    <Pressable
      role="button"
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...(spaceBar as object)}
      {...rest}
      style={[styles.touch, style]}
    >
      {({ pressed }) => (
        <>
          {(pressed || isHovered) && !rest.disabled && (
            <View
              style={[
                styles.tint,
                { backgroundColor: pressed ? colours.pressed : colours.hovered },
              ]}
            />
          )}
          {children}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touch: { overflow: 'hidden' },
  tint: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
