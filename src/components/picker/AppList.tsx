import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItem, type ViewToken } from 'react-native';
import { useStore } from 'zustand';

import { colors, space } from '@/design/tokens';
import { t } from '@/i18n';
import { searchApps, type ListedApp } from '@/services/rules/appList';
import type { PickerStore } from '@/stores/pickerDraft';

import { AppText } from '../ui/AppText';
import { SectionLabel } from '../ui/SectionLabel';
import { AppRow } from './AppRow';
import { ListPlacard } from './ListPlacard';
import { SearchBox } from './SearchBox';

/** A heading, or an app. */
type Item = string | ListedApp;

const VIEWABILITY = { itemVisiblePercentThreshold: 1 };

const keyOf = (item: Item): string => (typeof item === 'string' ? item : item.packageName);

function withHeadings(apps: ListedApp[]): Item[] {
  const section = (heading: string, members: ListedApp[]): Item[] =>
    members.length > 0 ? [heading, ...members] : [];
  return [
    ...section(
      t('picker.shortVideo'),
      apps.filter((app) => app.isShortVideo),
    ),
    ...section(
      t('picker.others'),
      apps.filter((app) => !app.isShortVideo),
    ),
  ];
}

export function AppList({ draft }: { draft: PickerStore }): ReactElement {
  const apps = useStore(draft, (state) => state.apps);
  const [query, setQuery] = useState('');
  const items = useMemo(() => withHeadings(searchApps(apps, query)), [apps, query]);
  const list = useRef<FlatList<Item>>(null);

  const search = (next: string): void => {
    setQuery(next);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const renderItem: ListRenderItem<Item> = useCallback(
    ({ item }) =>
      typeof item === 'string' ? (
        <SectionLabel>{item}</SectionLabel>
      ) : (
        <AppRow app={item} draft={draft} />
      ),
    [draft],
  );
  const loadIcons = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Item>[] }) => {
      const inView = viewableItems
        .map(({ item }) => item)
        .filter((item) => typeof item !== 'string');
      draft.getState().loadIcons(inView.map(keyOf));
    },
    [draft],
  );

  return (
    <>
      <SearchBox query={query} onChange={search} />
      <FlatList
        ref={list}
        testID="app-list"
        tabIndex={0}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        windowSize={5}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={loadIcons}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <AppText variant="small" color={colors.textSoft}>
            {t('picker.scope')}
          </AppText>
        }
        ListEmptyComponent={<ListPlacard draft={draft} query={query} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.sm,
    paddingHorizontal: space.side,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
});
