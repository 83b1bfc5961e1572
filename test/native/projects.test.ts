import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import { FONTS } from '../../src/constants/theme.constants';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

function readProjectFile(file: string): string {
  return readFileSync(path.join(PROJECT_ROOT, file), 'utf8');
}

function findMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1]!);
}

const xcodeProject = readProjectFile('ios/Platenote.xcodeproj/project.pbxproj');

test('the iOS version is the version in package.json', () => {
  expect(findMatches(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([
    version,
    version,
  ]);
});

test.each(Object.values(FONTS))('both apps bundle the font %s', fontFamily => {
  const fileName = `${fontFamily}.ttf`;

  expect(existsSync(`${PROJECT_ROOT}/src/assets/fonts/${fileName}`)).toBe(true);
  expect(xcodeProject).toContain(`${fileName} in Resources`);
  expect(readProjectFile('ios/Platenote/Info.plist')).toContain(fileName);
});

test('the Xcode scheme selects a StoreKit configuration that exists', () => {
  const scheme = readProjectFile(
    'ios/Platenote.xcodeproj/xcshareddata/xcschemes/Platenote.xcscheme',
  );
  const [relativePath] = findMatches(scheme, /identifier = "(.+\.storekit)"/g);

  // Xcode resolves the path from inside the workspace bundle.
  const configuration = readProjectFile(
    `ios/Platenote.xcworkspace/${relativePath}`,
  );

  expect(JSON.parse(configuration)).toHaveProperty('subscriptionGroups');
});
