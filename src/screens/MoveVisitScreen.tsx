export function MoveVisitScreen() {
  return null;
}
