export function MergePlaceScreen() {
  return null;
}
