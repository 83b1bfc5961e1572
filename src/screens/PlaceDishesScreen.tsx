export function PlaceDishesScreen() {
  return null;
}
