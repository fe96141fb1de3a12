import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon.tsx';
import { Row, Stack } from '../ui/Layout.tsx';
import { Text } from '../ui/Text.tsx';
import { RADIUS, space, TARGET, useColours } from '../ui/theme.ts';
import { Touch } from '../ui/Touch.tsx';
import { useWords } from '../ui/words.ts';
import { useWorkspace } from '../workspace/workspace.ts';
import { type Place, placesOf } from './places.ts';

export function Count({ count }: { count?: number }): ReactNode {
  const { action } = useColours();
  if (!count) return null;
  return (
    <View style={[styles.count, { backgroundColor: action }]}>
      <Text size="label" colour="white" align="center">
        {count}
      </Text>
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colours = useColours();
  const words = useWords();
  const places = placesOf(useWorkspace(), words);
  const count = places.reduce((sum, place) => sum + (place.count ?? 0), 0);
  const more: Place = {
    name: 'More',
    label: words.t('common.more'),
    icon: 'more',
    group: 'tab',
    who: 'employee',
    count,
  };
  const tabs = [...places.filter(({ group }) => group === 'tab'), more];
  const current = tabs.find(({ name }) => name === state.routes[state.index]?.name) ?? more;
  return (
    <Row
      role="navigation"
      aria-label={words.t('common.navigation')}
      gap="none"
      style={[
        styles.tabBar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colours.surface,
          borderColor: colours.line,
        },
      ]}
    >
      {tabs.map((tab) => {
        const colour = tab === current ? 'accent' : 'muted';
        return (
          <Touch
            key={tab.name}
            {...currentPage(tab === current)}
            onPress={() => navigation.navigate(tab.name)}
            style={[styles.tab, { borderColor: tab === current ? colours.accent : 'transparent' }]}
          >
            <Icon name={tab.icon} colour={colour} size={24} />
            <Text size="label" colour={colour}>
              {tab.label}
            </Text>
            <View style={styles.tabCount}>
              <Count count={tab.count} />
            </View>
          </Touch>
        );
      })}
    </Row>
  );
}

export function Sidebar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colours = useColours();
  const words = useWords();
  const workspace = useWorkspace();
  const places = placesOf(workspace, words);
  const links = (...groups: Place['group'][]): ReactNode[] =>
    places
      .filter(({ group }) => groups.includes(group))
      .map(({ name, label, icon, count }) => {
        const isCurrent = name === state.routes[state.index]?.name;
        return (
          <Touch
            key={name}
            {...currentPage(isCurrent)}
            onPress={() => navigation.navigate(name)}
            style={[styles.link, isCurrent && { backgroundColor: colours.berry }]}
          >
            <Icon name={icon} colour={isCurrent ? 'white' : 'onDeep'} />
            <Text size={isCurrent ? 'strong' : 'body'} colour={isCurrent ? 'white' : 'onDeep'} grow>
              {label}
            </Text>
            <Count count={count} />
          </Touch>
        );
      });
  return (
    <View
      role="navigation"
      aria-label={words.t('common.navigation')}
      style={{
        width: 248 + insets.left,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingBottom: insets.bottom,
        backgroundColor: colours.night,
      }}
    >
      <ScrollView contentContainerStyle={styles.sidebar}>
        <Stack gap="none" pad="m">
          <Text size="heading" colour="white">
            {workspace.organisation.name}
          </Text>
          <Text size="small" colour="onDeep">
            {workspace.user.displayName}
          </Text>
        </Stack>
        <View>{links('tab', 'own')}</View>
        {workspace.isManager && (
          <View>
            <Stack pad="m">
              <Text size="label" colour="onDeep">
                {words.t('common.management')}
              </Text>
            </Stack>
            {links('management')}
          </View>
        )}
        <View style={styles.last}>{links('device')}</View>
      </ScrollView>
    </View>
  );
}

function currentPage(isCurrent: boolean): object {
  return isCurrent ? { 'aria-current': 'page', accessibilityState: { selected: true } } : {};
}

const styles = StyleSheet.create({
  count: { minWidth: 20, paddingHorizontal: 5, paddingVertical: 1, borderRadius: 10 },
  tabBar: { borderTopWidth: 1, alignItems: 'stretch' },
  tab: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderTopWidth: 3,
    marginTop: -1,
  },
  tabCount: { position: 'absolute', top: 2, left: '56%' },
  sidebar: { flexGrow: 1, padding: space.m, paddingTop: space.l, gap: space.m },
  link: {
    minHeight: TARGET - 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    borderRadius: RADIUS,
  },
  last: { marginTop: 'auto' },
});
