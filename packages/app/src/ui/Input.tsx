import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Icon } from './Icon.tsx';
import { Row, Stack } from './Layout.tsx';
import { Text, typeScale } from './Text.tsx';
import { RADIUS, space, TARGET, useColours } from './theme.ts';

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a row with other fields. */
  grow?: boolean;
  children: ReactNode;
}

export function Labelled({ label, hint, error, grow, children }: LabelledProps): ReactNode {
  return (
    <Stack gap="xs" grow={grow}>
      <Text size="label">{label}</Text>
      {children}
      {error ? (
        <Row role="alert" gap="xs" top>
          <Icon name="warning" colour="danger" size={16} />
          <Text size="small" colour="danger">
            {error}
          </Text>
        </Row>
      ) : null}
      {hint ? (
        <Text size="small" colour="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export interface InputProps
  extends Omit<LabelledProps, 'children'>, Omit<TextInputProps, 'style' | 'children'> {
  /** A button inside the field's end. */
  accessory?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function Input({
  label,
  hint,
  error,
  grow,
  accessory,
  onBlur,
  ...rest
}: InputProps): ReactNode {
  const colours = useColours();
  const [hasFocus, setFocus] = useState(false);
  const edge = colours[error ? 'danger' : hasFocus ? 'ink' : 'outline'];
  return (
    <Labelled {...{ label, hint, error, grow }}>
      <Row
        gap="none"
        style={[
          styles.box,
          { borderColor: edge, backgroundColor: colours.surface },
          hasFocus && { boxShadow: `0 0 0 1px ${edge}` },
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colours.muted}
          onFocus={() => setFocus(true)}
          onBlur={(event) => {
            setFocus(false);
            onBlur?.(event);
          }}
          {...rest}
          style={[
            typeScale.body,
            styles.input,
            rest.multiline && styles.multiline,
            { color: colours.ink },
          ]}
        />
        {accessory}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS },
  // Under 16 px, Safari on a phone zooms the page when a field takes focus.
  input: { flex: 1, minWidth: 0, minHeight: TARGET, paddingHorizontal: space.m, fontSize: 16 },
  multiline: { minHeight: 72, paddingVertical: space.m, textAlignVertical: 'top' },
});
