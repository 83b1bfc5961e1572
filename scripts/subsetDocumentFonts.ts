// Regenerates the fonts that the year document embeds. Needs `pyftsubset`, from
// the Python packages fonttools and brotli. See docs/year-document.md.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { FONTS } from '../src/constants/theme.constants';

const BUILD_DIRECTORY = 'build/fonts';
const OUTPUT_PATH = 'src/export/yearDocument/fontSubsets.json';

/** Basic Latin, Latin-1, Latin Extended-A, Romanian, Vietnamese and punctuation. */
const UNICODE_RANGES = '20-7E,A0-17F,218-21B,1A0-1B0,1EA0-1EF9,2013-2026';

function createBase64Subset(fontName: string): string {
  const subsetPath = `${BUILD_DIRECTORY}/${fontName}.woff2`;
  execFileSync('pyftsubset', [
    `src/assets/fonts/${fontName}.ttf`,
    `--unicodes=${UNICODE_RANGES}`,
    '--layout-features=kern',
    '--name-IDs=*',
    '--no-hinting',
    '--flavor=woff2',
    `--output-file=${subsetPath}`,
  ]);
  return readFileSync(subsetPath, 'base64');
}

mkdirSync(BUILD_DIRECTORY, { recursive: true });
const subsets = Object.fromEntries(
  Object.values(FONTS).map(name => [name, createBase64Subset(name)]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(subsets, null, 2)}\n`);
