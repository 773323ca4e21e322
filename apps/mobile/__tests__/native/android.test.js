import { readdirSync } from 'node:fs';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { version } from '../../package.json';
import { COLORS_BY_THEME } from '../../src/design-system/colors';
import { LOCALE_TAGS, readText, resolvePath } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const XML_PATHS = readdirSync(resolvePath(MAIN_DIRECTORY), { recursive: true }).filter((path) =>
  path.endsWith('.xml'),
);

function getElements(path, tagName) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const document = parser.parseFromString(readText(MAIN_DIRECTORY, path), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

/** Returns the attributes of each `tagName` element, keyed without their namespace prefix. */
function getAttributes(path, tagName) {
  return getElements(path, tagName).map(({ attributes }) =>
    Object.fromEntries(Array.from(attributes, ({ localName, value }) => [localName, value])),
  );
}

/** Returns the references, such as `@color/brand`, that the XML file at `path` defines. */
function getDefinedResources(path) {
  if (!path.startsWith('res/values'))
    return [path.replace(/^res\/([a-z]+).*\/(\w+)\.xml$/, '@$1/$2')];
  return ['color', 'string', 'style'].flatMap((type) =>
    getAttributes(path, type).map(({ name }) => `@${type}/${name}`),
  );
}

describe('the Android manifest', () => {
  const permissions = getAttributes('AndroidManifest.xml', 'uses-permission');

  it('requests only INTERNET', () => {
    expect(permissions.filter(({ node }) => node !== 'remove')).toEqual([
      { name: 'android.permission.INTERNET' },
    ]);
  });

  it('removes the storage permission that react-native-fs adds', () => {
    expect(permissions).toContainEqual({
      name: 'android.permission.WRITE_EXTERNAL_STORAGE',
      node: 'remove',
    });
  });

  it('enables backup with rules for each Android version', () => {
    expect(getAttributes('AndroidManifest.xml', 'application')).toMatchObject([
      {
        allowBackup: 'true',
        fullBackupContent: '@xml/backup_rules',
        dataExtractionRules: '@xml/data_extraction_rules',
      },
    ]);
  });

  it('launches in portrait with the launch theme', () => {
    expect(getAttributes('AndroidManifest.xml', 'activity')).toMatchObject([
      { screenOrientation: 'portrait', theme: '@style/LaunchTheme' },
    ]);
  });
});

describe('the Android resources', () => {
  it('define every resource that they reference', () => {
    const definedResources = XML_PATHS.flatMap(getDefinedResources);
    // AppCompat supplies the resources whose names start with abc_.
    const references = XML_PATHS.flatMap(
      (path) => readText(MAIN_DIRECTORY, path).match(/@[a-z]+\/(?!abc_)\w+/g) ?? [],
    );

    expect(references.filter((reference) => !definedResources.includes(reference))).toEqual([]);
  });

  it.each(['backup_rules', 'data_extraction_rules'])(
    'back up only the progress database, not the token, in %s',
    (name) => {
      const domains = getAttributes(`res/xml/${name}.xml`, 'include').map(({ domain }) => domain);

      expect(new Set(domains)).toEqual(new Set(['database']));
    },
  );

  it('offer every language in the system settings', () => {
    const [{ localeConfig }] = getAttributes('AndroidManifest.xml', 'application');
    const locales = getAttributes(`${localeConfig.replace('@', 'res/')}.xml`, 'locale');

    expect(locales.map(({ name }) => name)).toEqual(LOCALE_TAGS);
  });

  it.each(['background', 'foreground', 'monochrome'])('give the icon a %s layer', (layer) => {
    expect(getElements('res/mipmap-anydpi-v26/ic_launcher.xml', layer)).toHaveLength(1);
  });

  it.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('launch on the background of the %s theme', (themeName, directory) => {
    const color = getElements(`res/${directory}/colors.xml`, 'color').find(
      (element) => element.getAttribute('name') === 'window_background',
    );

    expect(color.textContent).toBe(COLORS_BY_THEME[themeName].background);
  });
});

describe('the Android build', () => {
  const buildScript = readText('android/app/build.gradle');

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  it('uses the debug key only for the debug build type', () => {
    expect(buildScript.match(/signingConfigs\.debug/g)).toHaveLength(1);
    expect(buildScript).toMatch(/debug \{\s+signingConfig signingConfigs\.debug/);
  });

  it('packages the fonts', () => {
    expect(buildScript).toContain('from "../../assets/fonts"');
  });

  it('draws edge to edge', () => {
    expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });

  it('sets the react-native-screens fragment factory before restoring state', () => {
    expect(readText(MAIN_DIRECTORY, 'java/app/redstake/MainActivity.kt')).toMatch(
      /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });

  it('requests the debug entry from Metro', () => {
    expect(readText(MAIN_DIRECTORY, 'java/app/redstake/MainApplication.kt')).toContain(
      'jsMainModulePath = "dev/index"',
    );
  });
});
