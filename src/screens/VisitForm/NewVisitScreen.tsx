export function NewVisitScreen() {
  return null;
}
