import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { Row, Stack } from './Layout.tsx';
import { Text } from './Text.tsx';
import { RADIUS, space, TARGET, useColours, useIsWide } from './theme.ts';
import { Touch } from './Touch.tsx';

export interface Option<Value> {
  value: Value;
  label: string;
  text?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** One under another, for options with long names. */
  stacked?: boolean;
}

/** A few options, all in view. */
export function Choice<Value>({
  label,
  options,
  value,
  onChange,
  stacked,
}: ChoiceProps<Value>): ReactNode {
  const colours = useColours();
  const inPairs = !useIsWide() && !stacked && options.length > 3;
  const Group = stacked ? Stack : Row;
  return (
    <Group role="radiogroup" aria-label={label} gap="s" style={!stacked && styles.wrapping}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const painted = {
          borderColor: colours[isChosen ? 'accent' : 'outline'],
          backgroundColor: colours[isChosen ? 'accentSoft' : 'surface'],
        };
        return (
          <Touch
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, inPairs && styles.half, painted]}
          >
            <View style={stacked ? styles.grow : styles.shrink}>
              <Text size={isChosen ? 'strong' : 'body'}>{option.label}</Text>
              {option.text !== undefined && (
                <Text size="small" colour="muted">
                  {option.text}
                </Text>
              )}
            </View>
            {isChosen && <Icon name="check" colour="accent" size={18} />}
          </Touch>
        );
      })}
    </Group>
  );
}

interface CheckboxProps {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** The label is for screen readers only, as the row beside it says the same. */
  bare?: boolean;
}

export function Checkbox({ label, hint, checked, onChange, bare }: CheckboxProps): ReactNode {
  const { action, outline } = useColours();
  return (
    <Touch
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={() => onChange(!checked)}
      style={[styles.checkbox, bare && styles.bare]}
    >
      <View
        style={[
          styles.box,
          checked ? { backgroundColor: action, borderColor: action } : { borderColor: outline },
        ]}
      >
        {checked && <Icon name="check" colour="white" size={16} />}
      </View>
      {!bare && (
        <View style={styles.shrink}>
          <Text>{label}</Text>
          {hint !== undefined && (
            <Text size="small" colour="muted">
              {hint}
            </Text>
          )}
        </View>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap', alignItems: 'stretch' },
  half: { flexBasis: '40%' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  option: {
    flexGrow: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  checkbox: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    borderRadius: RADIUS,
  },
  bare: { width: TARGET, justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
