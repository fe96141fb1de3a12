import { Refusal } from '@worktime/domain';
import type { Words } from '@worktime/language';
import { toast } from 'burnt';
import { Unreachable } from '../sync/http.ts';

/** Android shows only a toast's title, so the whole message goes there. */
export function showToast(title: string, preset: 'done' | 'error' = 'done'): void {
  void toast({ title, preset, duration: preset === 'error' ? 6 : 2.5 });
}

export function showFailure(error: unknown, words: Words): void {
  showToast(describeFailure(error, words), 'error');
}

export function describeFailure(error: unknown, { t }: Words): string {
  if (error instanceof Refusal) return t(`refusal.${error.code}`);
  if (error instanceof Unreachable) return t(`failure.${error.kind}`);
  console.error(error);
  return t('failure.device');
}
