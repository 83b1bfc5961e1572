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

/** hermes-compiler has no build for Linux on Arm. */
const HERMES_COMPILERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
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

/** Returns a description of the result. */
function compileBytecode(bundlePath: string): string {
  const host = `${process.platform}-${process.arch}`;
  const compiler = HERMES_COMPILERS[host];
  if (!compiler) {
    return `not compiled, because hermesc has no build for ${host}`;
  }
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
  return `${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB of bytecode`;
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

  return `${sourcePaths.length} modules, ${compileBytecode(bundlePath)}`;
}
