import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useId } from "react";

import { PAGE_SIZE } from "@/database/search";

/** Every query under this key reloads after each change to the database. */
export const RECORDS_KEY = "records";

export function useRecords<Data>(key: unknown[], load: () => Promise<Data>) {
  return useQuery({
    queryKey: [RECORDS_KEY, ...key],
    queryFn: load,
    placeholderData: keepPreviousData,
  });
}

/** What a form starts from. It loads once, so a new record keeps its id however often it is saved. */
export function useDraft<Data>(load: () => Promise<Data>) {
  return useQuery({ queryKey: ["draft", useId()], queryFn: load, staleTime: Infinity });
}

/** For lists that grow without end. Only the pages scrolled to are loaded. */
export function usePagedRecords<Item>(key: unknown[], loadPage: (page: number) => Promise<Item[]>) {
  const query = useInfiniteQuery({
    queryKey: [RECORDS_KEY, "pages", ...key],
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (last, pages) => (last.length === PAGE_SIZE ? pages.length : null),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });

  return {
    data: query.data,
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}
