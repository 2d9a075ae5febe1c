import { useInfiniteQuery } from '@tanstack/react-query';

import { useAccount } from '../../services/hooks/context.js';
import { useSource } from '../../services/hooks/serverData.js';
import { MEMORY_ONLY } from '../../services/platform/queryCache.js';
import { VOUCHER_PAGE_SIZE } from '../../services/vouchers/index.js';
import { deduplicateVouchers } from '../ordering.js';

const getNextCursor = (page) => (page?.length === VOUCHER_PAGE_SIZE ? page.at(-1).issuedAt : null);

/** A query of the user's vouchers. `olderPages.fetchNextPage` extends it while `hasOlder` is true. */
export function useVouchers() {
  const { vouchers } = useAccount();
  const unused = useSource(vouchers.unusedSource);
  const latest = useSource(vouchers.latestSource);

  const firstCursor = getNextCursor(latest.data);
  const olderPages = useInfiniteQuery({
    queryKey: [MEMORY_ONLY, 'older-vouchers', firstCursor],
    queryFn: ({ pageParam }) => vouchers.fetchPageBefore(pageParam),
    initialPageParam: firstCursor,
    getNextPageParam: getNextCursor,
    enabled: false,
    gcTime: 0,
  });

  const loadedLists = [unused.data, latest.data, ...(olderPages.data?.pages ?? [])].filter(Boolean);
  const loadedVouchers = deduplicateVouchers(loadedLists.flat());
  return {
    ...latest,
    // Only `latest` can show that there are no vouchers at all.
    data: loadedVouchers.length > 0 ? loadedVouchers : latest.data,
    hasOlder: olderPages.data ? olderPages.hasNextPage : firstCursor !== null,
    olderPages,
  };
}
