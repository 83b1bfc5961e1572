import type { PaywallReason } from '../navigation/types';

interface LockedCardProps {
  title: string;
  message: string;
  reason: PaywallReason;
}

export function LockedCard(_props: LockedCardProps) {
  return null;
}
