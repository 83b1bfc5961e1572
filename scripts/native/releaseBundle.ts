import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  PROJECT_ROOT,
  runCommand,
  runScript,
  type NativePlatform,
} from './project';

const DEVELOPMENT_SOURCE = /^(benchmark|dev|test)\//;

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns each module's path relative to the project root. */
function readSourcePaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source =>
    source.replace(PROJECT_ROOT, '').replaceAll('\\', '/').replace(/^\//, ''),
  );
}

function compileBytecode(bundlePath: string): number {
  const compiler = HERMES_COMPILERS[process.platform];
  assert(compiler, `hermesc has no build for ${process.platform}`);
  const bytecodePath = `${bundlePath}.hbc`;
  // -output-source-map keeps debug information out of the bytecode, as in a release build.
  runCommand(require.resolve(`hermes-compiler/hermesc/${compiler}`), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

/** Builds the release bundle, checks that it holds no development code, and compiles it. */
export function checkReleaseBundle(platform: NativePlatform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  runScript('expo/bin/cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--entry-file', path.join(PROJECT_ROOT, 'index.js')],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);

  const sourcePaths = readSourcePaths(sourceMapPath);
  assert(
    sourcePaths.includes('src/App.tsx'),
    `Expected src/App.tsx among the sources of ${sourceMapPath}`,
  );
  const leakedPaths = sourcePaths.filter(name => DEVELOPMENT_SOURCE.test(name));
  assert(
    leakedPaths.length === 0,
    `The ${platform} bundle holds development code:\n${leakedPaths.join('\n')}`,
  );

  const megabytes = compileBytecode(bundlePath) / 1e6;
  return `${sourcePaths.length} modules, ${megabytes.toFixed(2)} MB of bytecode`;
}
