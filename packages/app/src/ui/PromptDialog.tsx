import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Dialog } from './Dialog.tsx';
import { TextField } from './fields.tsx';
import { Form, Submit } from './Form.tsx';

interface Props {
  title: string;
  /** The field's name in the action's input, so that a refusal finds it. */
  name: string;
  label: string;
  hint?: string;
  initial?: string;
  optional?: boolean;
  multiline?: boolean;
  submit: string;
  /** Another action beside the main one. */
  aside?: ReactNode;
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one text, and closes when it has been taken. */
export function PromptDialog({
  title,
  initial = '',
  submit,
  aside,
  onSubmit,
  onClose,
  ...field
}: Props): ReactNode {
  const form = useForm({ defaultValues: { [field.name]: initial } });
  return (
    <Form form={form} onSubmit={(values) => onSubmit(values[field.name] ?? '').then(onClose)}>
      <Dialog
        title={title}
        onClose={onClose}
        footer={
          <>
            {aside}
            <Submit label={submit} />
          </>
        }
      >
        <TextField autoFocus {...field} />
      </Dialog>
    </Form>
  );
}
