export function ClusterPlacesScreen() {
  return null;
}
