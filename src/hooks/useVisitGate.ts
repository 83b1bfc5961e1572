export function useVisitGate(): () => Promise<boolean> {
  return async () => true;
}
