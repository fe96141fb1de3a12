import { type ReactNode, useSyncExternalStore } from 'react';
import { Observable } from '../sync/observable.ts';
import { Button } from './Button.tsx';
import { Dialog } from './Dialog.tsx';
import { Text } from './Text.tsx';
import { useWords } from './words.ts';

interface Question {
  title: string;
  text?: string;
  yes: string;
  no?: string;
}

const asked = new Observable<(Question & { answer: (isYes: boolean) => void }) | null>(null);

/** React Native's own alert does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  asked.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (isYes: boolean): void => {
      asked.set(null);
      resolve(isYes);
    };
    asked.set({ ...question, answer });
  });
}

export function Confirmations(): ReactNode {
  const { t } = useWords();
  const question = useSyncExternalStore(asked.subscribe, asked.get);
  if (!question) return null;
  const { title, text, yes, no = t('common.cancel'), answer } = question;
  const footer = (
    <>
      <Button label={no} onPress={() => answer(false)} grow />
      <Button label={yes} onPress={() => answer(true)} kind="primary" grow />
    </>
  );
  return (
    <Dialog title={title} onClose={() => answer(false)} footer={footer}>
      {text !== undefined && <Text>{text}</Text>}
    </Dialog>
  );
}
