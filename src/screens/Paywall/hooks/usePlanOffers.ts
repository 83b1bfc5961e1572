import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit/array';
import { useEntitlementStore } from '../../../contexts/EntitlementContext';
import type { Plan, PlanOffer } from '../../../domain/plans';

const DISPLAY_ORDER: Plan[] = ['annual', 'monthly', 'lifetime'];

function sortOffers(offers: PlanOffer[]): PlanOffer[] {
  return sortBy(offers, [({ plan }) => DISPLAY_ORDER.indexOf(plan)]);
}

export function usePlanOffers() {
  const store = useEntitlementStore();
  return useQuery({
    queryKey: ['planOffers'],
    queryFn: store.getPlans,
    select: sortOffers,
    // Prices and trial eligibility can change between two openings.
    gcTime: 0,
  });
}
