import {
  type LocalDate,
  parseClockTime,
  parseDate,
  parseHours,
  parseHundredths,
  parseMinutes,
} from '@worktime/domain';
import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { IconButton } from './Button.tsx';
import { Checkbox, Choice, type ChoiceProps } from './Choice.tsx';
import { DatePicker } from './DatePicker.tsx';
import { useSubmit } from './Form.tsx';
import { Input, type InputProps, Labelled } from './Input.tsx';
import { Select, type SelectProps } from './Select.tsx';
import { useWords } from './words.ts';

// The fields of a `Form`. Each holds the text as typed, and checks only that it can be read.
// The rules on the values are the domain's, and come back as refusals.

type Texts = Record<string, string>;

interface FieldProps extends Omit<InputProps, 'error'> {
  name: string;
  optional?: boolean;
}

interface Reading {
  /** The text written the standard way, or null if it cannot be read. */
  tidy: (text: string) => string | null;
  advice: string;
}

export function TextField({
  name,
  optional,
  reading,
  ...rest
}: FieldProps & { reading?: Reading }): ReactNode {
  const { t } = useWords();
  const submit = useSubmit();
  const validate = (text: string): string | true => {
    if (text.trim() === '') return optional ? true : t('fieldProblem.required');
    return reading?.tidy(text) === null ? reading.advice : true;
  };
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Texts>({ name, rules: { validate } });
  return (
    <Input
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onSubmitEditing={rest.multiline ? undefined : submit}
      onBlur={() => {
        const tidied = reading?.tidy(value);
        if (tidied && tidied !== value) onChange(tidied);
        onBlur();
      }}
      selectTextOnFocus={reading !== undefined}
      {...rest}
    />
  );
}

function readingOf<Value>(
  parse: (text: string) => Value | null,
  write: (value: Value) => string,
  advice: string,
): Reading {
  return {
    advice,
    tidy(text) {
      const value = parse(text);
      return value === null ? null : write(value);
    },
  };
}

export function TimeField(props: FieldProps): ReactNode {
  const { t, format } = useWords();
  return (
    <TextField
      inputMode="decimal"
      reading={readingOf(parseClockTime, format.clock, t('typing.time'))}
      {...props}
    />
  );
}

export function MinutesField(props: FieldProps): ReactNode {
  const { t } = useWords();
  return (
    <TextField
      inputMode="numeric"
      reading={readingOf(parseMinutes, String, t('typing.minutes'))}
      {...props}
    />
  );
}

export function HoursField(props: FieldProps): ReactNode {
  const { t, format } = useWords();
  return (
    <TextField
      inputMode="decimal"
      reading={readingOf(parseHours, format.decimalHours, t('typing.hours'))}
      {...props}
    />
  );
}

export function MoneyField(props: FieldProps): ReactNode {
  const { t, format } = useWords();
  return (
    <TextField
      inputMode="decimal"
      reading={readingOf(parseHundredths, format.typedMoney, t('typing.money'))}
      {...props}
    />
  );
}

export function DateField({ today, ...props }: FieldProps & { today: LocalDate }): ReactNode {
  const { t, format } = useWords();
  const { getValues, setValue } = useFormContext<Texts>();
  const [isPicking, setPicking] = useState(false);
  const parse = (text: string): LocalDate | null => parseDate(text, today);
  return (
    <>
      <TextField
        inputMode="decimal"
        reading={readingOf(parse, format.typedDate, t('typing.date'))}
        accessory={
          <IconButton
            label={`${t('typing.pickDate')}: ${props.label}`}
            icon="calendar"
            colour="muted"
            onPress={() => setPicking(true)}
          />
        }
        {...props}
      />
      {isPicking && (
        <DatePicker
          title={props.label}
          today={today}
          value={parse(getValues(props.name)) ?? today}
          onPick={(date) =>
            setValue(props.name, format.typedDate(date), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function EmailField(props: FieldProps): ReactNode {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField(props: FieldProps): ReactNode {
  const { t } = useWords();
  const [isShown, setShown] = useState(false);
  const label = t(isShown ? 'auth.hidePassword' : 'auth.showPassword');
  const toggle = (
    <IconButton
      label={label}
      icon={isShown ? 'hide' : 'show'}
      colour="muted"
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={toggle}
      {...props}
    />
  );
}

type Bound<Props> = Omit<Props, 'value' | 'onChange'> & { name: string };

export function ChoiceField({
  name,
  hint,
  ...rest
}: Bound<ChoiceProps<string>> & { hint?: string }): ReactNode {
  const { t } = useWords();
  const {
    field: { value, onChange },
    fieldState,
  } = useController<Texts>({ name, rules: { required: t('fieldProblem.required') } });
  return (
    <Labelled label={rest.label} hint={hint} error={fieldState.error?.message}>
      <Choice {...rest} value={value} onChange={onChange} />
    </Labelled>
  );
}

export function SelectField({ name, ...rest }: Bound<SelectProps>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController<Record<string, string | null>>({ name });
  return <Select {...rest} value={value} onChange={onChange} error={fieldState.error?.message} />;
}

export function CheckboxField({
  name,
  ...rest
}: {
  name: string;
  label: string;
  hint?: string;
}): ReactNode {
  const {
    field: { value, onChange },
  } = useController<Record<string, boolean>>({ name });
  return <Checkbox {...rest} checked={value} onChange={onChange} />;
}

/** The value of a required field, which the field has already checked. */
export function read<Value>(parsed: Value | null): Value {
  if (parsed === null) throw new Error('A field was read before it was checked');
  return parsed;
}
