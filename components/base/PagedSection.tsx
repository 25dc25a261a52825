import { Fragment, type ReactElement } from "react";

import { useFormat } from "@/contexts/FormatContext";

import { ActionButton } from "./ActionButton";
import { GroupHeading } from "./GroupHeading";

interface Props<Item> {
  title: string;
  query: { data: Item[] | undefined; hasMore: boolean; loadMore: () => void };
  cardOf: (item: Item) => ReactElement;
}

/** A list of cards inside a detail screen. With no items, it draws nothing. */
export function PagedSection<Item extends { id: string }>({ title, query, cardOf }: Props<Item>) {
  const { t } = useFormat();
  if (!query.data?.length) return null;
  return (
    <>
      <GroupHeading>{title}</GroupHeading>
      {query.data.map((item) => (
        <Fragment key={item.id}>{cardOf(item)}</Fragment>
      ))}
      {query.hasMore && (
        <ActionButton look="outlined" label={t("common.showMore")} onPress={query.loadMore} />
      )}
    </>
  );
}
