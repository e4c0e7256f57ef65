import {existsSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import {readProjectFile, resolveProjectPath} from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
});
const {manifest} = parser.parse(
  readProjectFile(`${SOURCE_DIRECTORY}/AndroidManifest.xml`),
);
const mainApplication = readProjectFile(
  `${SOURCE_DIRECTORY}/java/com/evenstride/app/MainApplication.kt`,
);

test.each([
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'WAKE_LOCK',
])('declares the permission %s', name => {
  expect(manifest['uses-permission']).toContainEqual({
    'android:name': `android.permission.${name}`,
  });
});

test('removes the exact alarm permission that notifee merges in', () => {
  expect(manifest['uses-permission']).toContainEqual({
    'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
    'tools:node': 'remove',
  });
});

test("replaces the type of notifee's foreground service with location", () => {
  expect(manifest.application.service).toMatchObject({
    'android:name': 'app.notifee.core.ForegroundService',
    'android:foregroundServiceType': 'location',
    'tools:replace': 'android:foregroundServiceType',
  });
});

test('makes speech engines visible to the app', () => {
  expect(manifest.queries.intent).toContainEqual({
    action: {'android:name': 'android.intent.action.TTS_SERVICE'},
  });
});

test('excludes the app from cloud backup', () => {
  expect(manifest.application['android:allowBackup']).toBe('false');
});

test('is portrait only', () => {
  expect(manifest.application.activity['android:screenOrientation']).toBe(
    'portrait',
  );
});

test('has the drawable that the notification names', () => {
  const [, iconName] = readProjectFile(
    'src/services/native/androidForegroundService.ts',
  ).match(/smallIcon: '(\w+)'/);
  expect(
    existsSync(
      resolveProjectPath(`${SOURCE_DIRECTORY}/res/drawable/${iconName}.xml`),
    ),
  ).toBe(true);
});

test('registers the wake lock listener', () => {
  expect(mainApplication).toContain(
    'addReactInstanceEventListener(HeadlessTaskWakeLock(',
  );
});

test('loads the dev entry point from Metro', () => {
  expect(mainApplication).toContain('jsMainModulePath = "dev/phone/index"');
});

test('bundles index.js in release builds', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(
    'entryFile = file("../../index.js")',
  );
});

test('does not sign release builds with the debug key', () => {
  expect(readProjectFile('android/app/build.gradle')).toMatch(
    /release {\s+signingConfig signingConfigs\.release/,
  );
});

test.each(['newArchEnabled=true', 'openiapStore=play'])(
  'sets the Gradle property %s',
  line => {
    expect(readProjectFile('android/gradle.properties').split('\n')).toContain(
      line,
    );
  },
);
