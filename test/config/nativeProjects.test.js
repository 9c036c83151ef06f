import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { version } from '../../package.json';
import { FONTS, TEXT_VARIANTS } from '../../src/config/tokens';

// Mistakes that Jest and the browser tolerate and only a phone would show.

const PROJECT_ROOT = path.join(__dirname, '../..');

function readProjectFile(relativePath) {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

function listIconNames() {
  const sourceText = readdirSync(path.join(PROJECT_ROOT, 'src'), {
    recursive: true,
  })
    .filter(fileName => /\.jsx?$/.test(fileName))
    .map(fileName => readProjectFile(`src/${fileName}`))
    .join('\n');
  const iconExpressions = sourceText.match(
    /icon(="[^"]+"|=\{[^}]+\}|: '[^']+'| = [^;]+)|_ICONS = \{[^}]+\}/gi,
  );
  return iconExpressions.flatMap(
    expression => expression.match(/(?<=['"])[a-z][a-z\d-]*(?=['"])/g) ?? [],
  );
}

describe('the phone build', () => {
  it.each(['index.js', 'dev/index.js'])(
    '%s installs the crypto polyfill first',
    entryFile => {
      expect(readProjectFile(entryFile)).toMatch(
        /^import 'react-native-get-random-values';/,
      );
    },
  );

  it.each(Object.values(FONTS))(
    'bundles and registers the font %s',
    fontName => {
      expect(readdirSync(path.join(PROJECT_ROOT, 'assets/fonts'))).toContain(
        `${fontName}.ttf`,
      );
      expect(readProjectFile('ios/Kilotally/Info.plist')).toContain(
        `${fontName}.ttf`,
      );
      expect(
        readProjectFile('ios/Kilotally.xcodeproj/project.pbxproj'),
      ).toContain(`${fontName}.ttf in Resources`);
    },
  );

  it('sets no font weight, which would select the Android system font', () => {
    expect(
      Object.values(TEXT_VARIANTS).filter(style => style.fontWeight),
    ).toEqual([]);
  });

  it('uses only icons that the font has', () => {
    const iconNames = listIconNames();

    expect(iconNames).toContain('car-electric');
    expect(iconNames.filter(name => !(name in glyphMap))).toEqual([]);
  });

  it('has the version of package.json on iOS', () => {
    expect(
      readProjectFile('ios/Kilotally.xcodeproj/project.pbxproj'),
    ).toContain(`MARKETING_VERSION = ${version};`);
  });
});
