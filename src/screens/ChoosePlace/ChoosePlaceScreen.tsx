export function ChoosePlaceScreen() {
  return null;
}
