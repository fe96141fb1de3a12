import { type Tier, tiers } from '@worktime/domain';
import type { Words } from '@worktime/language';
import type { Option } from '../ui/Choice.tsx';

export function tierOptions({ t }: Words): Option<Tier>[] {
  return tiers.map((value) => ({ value, label: t(`tier.${value}`), text: t(`tier.${value}Text`) }));
}
