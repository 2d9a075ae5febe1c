import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { AccountContext, ServicesContext } from '../services/hooks/context.js';
import { createQueryClient } from '../services/platform/queryCache.js';

/** Remounts `children` when the account changes, so no component state crosses accounts. */
export function ServiceProviders({ services, children }) {
  const account = useStore(services.session.store, (state) => state.account);
  const [signedOutQueryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <AccountContext key={account?.uid} value={account}>
        <QueryClientProvider client={account?.queryCache.queryClient ?? signedOutQueryClient}>
          {children}
        </QueryClientProvider>
      </AccountContext>
    </ServicesContext>
  );
}
