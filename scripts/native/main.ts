// Runs the native checks that need neither Xcode nor the Android SDK.
import { rmSync } from 'node:fs';
import { checkAutolinking } from './autolinking';
import { checkCodegen } from './codegen';
import { OUTPUT_DIRECTORY, PLATFORMS } from './project';
import { checkReleaseBundle } from './releaseBundle';
import { checkSwiftSyntax } from './swiftSyntax';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

console.log(`Swift syntax: ${checkSwiftSyntax()}`);
for (const platform of PLATFORMS) {
  console.log(`${platform} autolinking: ${checkAutolinking(platform)}`);
  console.log(`${platform} codegen: ${checkCodegen(platform)}`);
  console.log(`${platform} release bundle: ${checkReleaseBundle(platform)}`);
}
