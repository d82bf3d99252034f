import type { Page } from '@pov/contract';
import type { InfiniteData } from '@tanstack/react-query';

export function listPageItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

export function keepFirstPages<Data>(
  { pages, pageParams }: InfiniteData<Data>,
  pageCount: number,
): InfiniteData<Data> {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}
