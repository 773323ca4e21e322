import { readFileSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import { version } from '../../package.json';
import { FONT_FILE_NAMES, LOCALE_TAGS, readText, resolvePath } from './projectFiles';

const USAGE_DESCRIPTION_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = plist.parse(readText('ios/Redstake/Info.plist'));
const appDelegate = readText('ios/Redstake/AppDelegate.swift');
const project = xcode.project(resolvePath('ios/Redstake.xcodeproj/project.pbxproj')).parseSync();

const removeQuotes = (value) => value.replaceAll('"', '');

function getTargetSettings(configurationName) {
  return Object.values(project.pbxXCBuildConfigurationSection()).find(
    ({ name, buildSettings }) => name === configurationName && buildSettings.PRODUCT_NAME,
  ).buildSettings;
}

describe('Info.plist', () => {
  it('describes the use of the camera and photos, and of nothing else', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      USAGE_DESCRIPTION_KEYS,
    );
  });

  it('lists every language', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LOCALE_TAGS);
  });

  it('registers the text and icon fonts', () => {
    expect(infoPlist.UIAppFonts).toEqual([...FONT_FILE_NAMES, 'Ionicons.ttf']);
  });

  it('includes the progress in iCloud backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('supports only portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  it('adopts the scene life cycle', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
    expect(appDelegate).toContain('class SceneDelegate');
  });
});

describe('the Xcode project', () => {
  it.each([...FONT_FILE_NAMES, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
    'copies %s into the app',
    (fileName) => {
      const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);
      const resourceNames = files
        .map(({ value }) => project.pbxBuildFileSection()[value].fileRef)
        .map((id) => project.pbxFileReferenceSection()[id] ?? project.getPBXVariantGroupByKey(id))
        .map(({ name, path }) => removeQuotes(name ?? path));

      expect(resourceNames).toContain(fileName);
    },
  );

  it.each(LOCALE_TAGS)('has both usage descriptions in %s', (localeTag) => {
    const groupId = project.findPBXVariantGroupKey({ name: 'InfoPlist.strings' });
    const { path } = project
      .getPBXVariantGroupByKey(groupId)
      .children.map(({ value }) => project.pbxFileReferenceSection()[value])
      .find(({ name }) => removeQuotes(name) === localeTag);
    const lines = readText('ios', removeQuotes(path)).trim().split('\n');

    expect(lines.map((line) => line.match(/^"(\w+)" = "[^"]+";$/)?.[1])).toEqual(
      USAGE_DESCRIPTION_KEYS,
    );
  });

  it.each(['Debug', 'Release'])('gives %s the version of package.json', (configurationName) => {
    expect(getTargetSettings(configurationName).MARKETING_VERSION).toBe(version);
  });

  it('uses the debug entry only in debug builds', () => {
    expect(appDelegate).toMatch(/#if DEBUG\n.*forBundleRoot: "dev\/index"/);
    expect(getTargetSettings('Debug').ENTRY_FILE).toBe('dev/index.js');
    expect(getTargetSettings('Release').ENTRY_FILE).toBeUndefined();
  });

  it('has a 1024 px icon without an alpha channel', () => {
    const png = readFileSync(
      resolvePath('ios/Redstake/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
    );
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    };

    expect(header).toEqual({ width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB });
  });

  it('declares no tracking in the privacy manifest', () => {
    const manifest = plist.parse(readText('ios/Redstake/PrivacyInfo.xcprivacy'));

    expect(manifest.NSPrivacyTracking).toBe(false);
  });
});

describe('the pods', () => {
  it('include the camera permission handler', () => {
    expect(readText('ios/Podfile')).toContain("setup_permissions(['Camera'])");
  });

  it('include the patched image resizer', () => {
    const podspec = readText(
      'node_modules/@bam.tech/react-native-image-resizer/react-native-image-resizer.podspec',
    );

    expect(podspec).not.toMatch(/AssetsLibrary|RCT-Folly/);
  });
});
