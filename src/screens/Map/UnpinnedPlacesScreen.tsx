export function UnpinnedPlacesScreen() {
  return null;
}
