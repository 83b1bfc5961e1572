import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  PROJECT_ROOT,
  runScript,
  type NativePlatform,
} from './project';

/** Generates the bindings of every library's native specification, as a native build does. */
export function checkCodegen(platform: NativePlatform): string {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  runScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const headerCount = readdirSync(outputDirectory, {
    encoding: 'utf8',
    recursive: true,
  }).filter(name => name.endsWith('.h')).length;
  assert(headerCount > 0, `Codegen wrote no header to ${outputDirectory}`);
  return `${headerCount} headers`;
}
