import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, runScript, type NativePlatform } from './project';

interface Verification {
  duplicates: { name: string }[];
}

interface Resolution {
  modules: { packageName: string }[];
}

function runAutolinking<Result>(
  command: string,
  platform: NativePlatform,
): Result {
  return JSON.parse(
    runScript('expo/bin/autolinking', [
      command,
      '--platform',
      platform === 'ios' ? 'apple' : platform,
      '--json',
    ]),
  );
}

/** Checks that no native module is installed twice, and that each of modules/ is linked. */
export function checkAutolinking(platform: NativePlatform): string {
  const { duplicates } = runAutolinking<Verification>('verify', platform);
  assert(
    duplicates.length === 0,
    `Duplicate native modules: ${duplicates.map(({ name }) => name)}`,
  );

  const { modules } = runAutolinking<Resolution>('resolve', platform);
  const localNames = readdirSync(path.join(PROJECT_ROOT, 'modules'), {
    withFileTypes: true,
  })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
  for (const name of localNames) {
    assert(
      modules.some(({ packageName }) => packageName === name),
      `modules/${name} is not linked on ${platform}`,
    );
  }
  return `${modules.length} Expo modules, including ${localNames.join(', ')}`;
}
