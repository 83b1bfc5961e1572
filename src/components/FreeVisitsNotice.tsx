export function FreeVisitsNotice() {
  return null;
}
