import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/native');

/** Returns the standard output. The error for a non-zero exit includes the standard error. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

export function runScript(modulePath: string, args: string[]): string {
  return runCommand(process.execPath, [require.resolve(modulePath), ...args]);
}
