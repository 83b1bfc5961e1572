export type Plan = 'monthly' | 'annual' | 'lifetime';

export interface Entitlement {
  isPro: boolean;
  plan: Plan | null;
  expiresAt: string | null;
}

export interface BillingService {
  getEntitlement(): Promise<Entitlement>;
}
