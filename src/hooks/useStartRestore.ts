export function useStartRestore(): () => void {
  return () => undefined;
}
