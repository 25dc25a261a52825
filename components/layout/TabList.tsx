import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/design";
import { useFormat } from "@/contexts/FormatContext";
import { useIsWide, useTabClearance } from "@/hooks/useLayout";

import { TabScroll } from "./TabScroll";
import { NothingHere } from "../base/NothingHere";
import { type Loading, Pending } from "../base/Pending";

interface Props<Item> {
  query: Loading<Item[]> & { loadMore?: () => void };
  search: string;
  cardOf: (item: Item) => ReactElement;
  whenEmpty: ReactElement;
}

/** A tab's searchable list of cards, in two columns on a tablet. */
export function TabList<Item extends { id: string }>({
  query,
  search,
  cardOf,
  whenEmpty,
}: Props<Item>) {
  const { t } = useFormat();
  const paddingBottom = useTabClearance();
  const columns = useIsWide() ? 2 : 1;

  if (!query.data?.length) {
    const noMatch = (
      <NothingHere icon="magnify" title={t("common.noMatch", { search: search.trim() })} />
    );
    const nothing = search.trim() === "" ? whenEmpty : noMatch;
    return <TabScroll>{query.data ? nothing : <Pending query={query} />}</TabScroll>;
  }

  return (
    <FlashList
      // A new list for each search: FlashList keeps stale rows when its data shrinks.
      key={search}
      data={query.data}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.cell}>{cardOf(item)}</View>}
      onEndReached={query.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SPACE.medium, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACE.tiny, paddingBottom: SPACE.small },
});
