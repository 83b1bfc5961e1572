import type { PropsWithChildren } from 'react';

export function EntitlementProvider({ children }: PropsWithChildren) {
  return children;
}

export function useEntitlement(): { isPro: boolean } {
  return { isPro: true };
}
