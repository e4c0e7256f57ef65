import {readdirSync, readFileSync} from 'node:fs';
import plist from 'plist';
import {readProjectFile, resolveProjectPath} from './projectFiles';

const ICON_DIRECTORY = 'ios/Evenstride/Images.xcassets/AppIcon.appiconset';
const PNG_WIDTH_OFFSET = 16;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = plist.parse(readProjectFile('ios/Evenstride/Info.plist'));
const xcodeProject = readProjectFile(
  'ios/Evenstride.xcodeproj/project.pbxproj',
);
const {images: icons} = JSON.parse(
  readProjectFile(`${ICON_DIRECTORY}/Contents.json`),
);

test('declares the audio and location background modes', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
});

test.each([
  'NSLocationWhenInUseUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationTemporaryUsageDescriptionDictionary.RunTracking',
])('explains the purpose in %s', keyPath => {
  expect(infoPlist).toHaveProperty(keyPath, expect.stringContaining('pace'));
});

test.each(['LocationAccuracy', 'LocationAlways', 'LocationWhenInUse'])(
  'compiles the permission handler %s',
  handlerName => {
    const [setupCall] = readProjectFile('ios/Podfile').match(
      /^setup_permissions\([^)]*\)/m,
    );
    expect(setupCall).toContain(`'${handlerName}'`);
  },
);

test('lists the font files of the icon package', () => {
  const fontDirectory = resolveProjectPath(
    'node_modules/@react-native-vector-icons/fontawesome-free-solid/fonts',
  );
  expect(infoPlist.UIAppFonts).toEqual(readdirSync(fontDirectory));
});

test('is portrait only', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
});

test('has only a light appearance', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Light');
});

test('compiles the scene delegate that Info.plist names', () => {
  const [configuration] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [, className] = configuration.UISceneDelegateClassName.split('.');
  expect(xcodeProject).toContain(`${className}.swift in Sources`);
});

test('has no entitlements file, whose Data Protection would block writes under a locked screen', () => {
  expect(xcodeProject).not.toContain('CODE_SIGN_ENTITLEMENTS');
});

test('declares no tracking and no collected data', () => {
  expect(
    plist.parse(readProjectFile('ios/Evenstride/PrivacyInfo.xcprivacy')),
  ).toMatchObject({NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: []});
});

test('loads the dev entry point only in debug builds', () => {
  expect(readProjectFile('ios/Evenstride/AppDelegate.swift')).toMatch(
    /#if DEBUG\n.*"dev\/phone\/index".*\n#else/,
  );
});

test.each(icons)(
  'has an opaque icon for $size at $scale',
  ({filename, size, scale}) => {
    const png = readFileSync(
      resolveProjectPath(`${ICON_DIRECTORY}/${filename}`),
    );
    expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(
      parseInt(size, 10) * parseInt(scale, 10),
    );
    expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  },
);
