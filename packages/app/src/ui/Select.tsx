import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Choice, type Option } from './Choice.tsx';
import { Dialog } from './Dialog.tsx';
import { Icon } from './Icon.tsx';
import { Input, Labelled } from './Input.tsx';
import { Stack } from './Layout.tsx';
import { Text } from './Text.tsx';
import { RADIUS, space, TARGET, useColours } from './theme.ts';
import { Touch } from './Touch.tsx';
import { useWords } from './words.ts';

const SEARCH_FROM = 8;
/** More than this are found by typing, not by scrolling. */
const MOST_SHOWN = 60;

export interface SelectProps {
  label: string;
  options: Option<string>[];
  value: string | null;
  onChange: (value: string | null) => void;
  /** What choosing nothing is called. */
  none: string;
  /** For use on a deep band, with the label inside. */
  deep?: boolean;
  grow?: boolean;
  error?: string;
}

/** One of many, chosen in a dialog that has a search when the list is long. */
export function Select({
  label,
  options,
  value,
  onChange,
  none,
  deep,
  grow,
  error,
}: SelectProps): ReactNode {
  const colours = useColours();
  const { t } = useWords();
  const [search, setSearch] = useState<string | null>(null);
  const all: Option<string | null>[] = [{ value: null, label: none }, ...options];
  const shown = all.find((option) => option.value === value)?.label ?? none;
  const matches = all.filter((option) =>
    option.label.toLowerCase().includes((search ?? '').trim().toLowerCase()),
  );
  const painted = deep
    ? { backgroundColor: colours.deepRaised, flex: grow ? 1 : undefined }
    : {
        backgroundColor: colours.surface,
        borderWidth: 1,
        borderColor: colours[error ? 'danger' : 'outline'],
      };

  const button = (
    <Touch
      aria-label={`${label}: ${shown}`}
      onPress={() => setSearch('')}
      style={[styles.button, painted]}
    >
      <Stack gap="none" grow>
        {deep && (
          <Text size="small" colour="onDeep">
            {label}
          </Text>
        )}
        <Text size={deep ? 'strong' : 'body'} colour={deep ? 'white' : 'ink'} numberOfLines={1}>
          {shown}
        </Text>
      </Stack>
      <Icon name="down" colour={deep ? 'onDeep' : 'muted'} size={18} />
    </Touch>
  );
  const choose = (chosen: string | null): void => {
    setSearch(null);
    onChange(chosen);
  };
  return (
    <>
      {deep ? button : <Labelled {...{ label, grow, error }}>{button}</Labelled>}
      {search !== null && (
        <Dialog title={label} onClose={() => setSearch(null)}>
          {options.length >= SEARCH_FROM && (
            <Input
              label={t('common.search')}
              value={search}
              onChangeText={setSearch}
              inputMode="search"
            />
          )}
          <Choice
            stacked
            label={label}
            options={matches.slice(0, MOST_SHOWN)}
            value={value}
            onChange={choose}
          />
          {matches.length === 0 && <Text colour="muted">{t('common.noMatches')}</Text>}
          {matches.length > MOST_SHOWN && <Text colour="muted">{t('common.searchForMore')}</Text>}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: RADIUS,
  },
});
