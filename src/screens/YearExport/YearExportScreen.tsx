export function YearExportScreen() {
  return null;
}
