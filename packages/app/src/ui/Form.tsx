import { Refusal } from '@worktime/domain';
import { createContext, type ReactNode, use, useRef } from 'react';
import {
  type FieldValues,
  FormProvider,
  get,
  type Path,
  useFormState,
  type UseFormReturn,
} from 'react-hook-form';
import { Banner } from './Band.tsx';
import { Button, usePress } from './Button.tsx';
import { describeFailure } from './feedback.ts';
import { Stack } from './Layout.tsx';
import { useWords } from './words.ts';

/** A fault that a screen has worded itself, for one field or for the whole form. */
export class FormError extends Error {
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.field = field;
  }
}

const SubmitContext = createContext<() => Promise<void>>(() => Promise.resolve());

interface Props<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** What it throws is shown: by the field that a refusal names, or else by the form. Typed text stays. */
  onSubmit: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

export function Form<Values extends FieldValues>({
  form,
  onSubmit,
  children,
}: Props<Values>): ReactNode {
  const words = useWords();
  const isSubmitting = useRef(false);
  const show = (error: unknown): void => {
    const messages: Record<string, string> = {};
    if (error instanceof FormError) messages[error.field ?? 'root'] = error.message;
    if (error instanceof Refusal) {
      for (const [field, problem] of Object.entries(error.fields ?? {})) {
        const isOnForm =
          get(form.getValues(), field) !== undefined &&
          !Array.isArray(get(form.getValues(), field));
        if (isOnForm)
          messages[field] =
            error.code === 'invalid'
              ? words.t(`fieldProblem.${problem}`)
              : describeFailure(error, words);
      }
    }
    if (Object.keys(messages).length === 0) messages.root = describeFailure(error, words);
    for (const [index, [field, message]] of Object.entries(messages).entries()) {
      form.setError(field as Path<Values>, { message }, { shouldFocus: index === 0 });
    }
  };
  const submit = async (): Promise<void> => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await form.handleSubmit((values) => onSubmit(values).catch(show))();
    isSubmitting.current = false;
  };
  return (
    <FormProvider {...form}>
      <SubmitContext value={submit}>{children}</SubmitContext>
    </FormProvider>
  );
}

/** For the Enter key in a field. */
export function useSubmit(): () => void {
  return usePress(use(SubmitContext))[0];
}

/** The form's button, with any fault that belongs to no field right beside it. */
export function Submit({ label }: { label: string }): ReactNode {
  const { errors } = useFormState();
  const submit = use(SubmitContext);
  return (
    <Stack gap="s" style={{ flexGrow: 1, flexShrink: 1, flexBasis: errors.root ? '100%' : 'auto' }}>
      {errors.root?.message ? <Banner tone="danger" text={errors.root.message} /> : null}
      <Button kind="primary" label={label} onPress={submit} />
    </Stack>
  );
}
