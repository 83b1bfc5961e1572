export function RestoreBackupScreen() {
  return null;
}
