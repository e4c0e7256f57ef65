import {readdirSync} from 'node:fs';
import {readProjectFile, resolveProjectPath} from './projectFiles';

function readLibraryFile(path) {
  return readProjectFile(`node_modules/${path}`);
}

test.each(readdirSync(resolveProjectPath('patches')))(
  '%s matches the installed version',
  fileName => {
    const [, packageName, version] = fileName.match(/^(.+)\+(.+)\.patch$/);
    const packageJson = readLibraryFile(
      `${packageName.replace('+', '/')}/package.json`,
    );
    expect(JSON.parse(packageJson).version).toBe(version);
  },
);

test.each([
  'react-native-tts/android/build.gradle',
  'react-native-sqlite-storage/platforms/android/build.gradle',
])('%s does not call jcenter()', path => {
  expect(readLibraryFile(path)).not.toContain('jcenter()');
});

describe('geolocation on iOS', () => {
  const source = readLibraryFile(
    '@react-native-community/geolocation/ios/RNCGeolocation.mm',
  );

  test('reads the background flag', () => {
    expect(source).toContain('options[@"enableBackgroundLocationUpdates"]');
  });

  test('creates the location manager before it applies the background flag', () => {
    expect(source.indexOf('[CLLocationManager new]')).toBeLessThan(
      source.indexOf('[self enableBackgroundLocationUpdates]'),
    );
  });

  test('disables automatic pausing', () => {
    expect(source).toContain('pausesLocationUpdatesAutomatically = NO');
  });
});

describe('text-to-speech on iOS', () => {
  const source = readLibraryFile(
    'react-native-tts/ios/TextToSpeech/TextToSpeech.m',
  );

  test('has no BOOL pointer parameter', () => {
    expect(source).not.toContain('(BOOL *)');
  });

  test('keeps ducking when it ignores the silent switch', () => {
    expect(source).toContain(
      'MixWithOthers | AVAudioSessionCategoryOptionDuckOthers',
    );
  });

  test('never deactivates the audio session without notifying other apps', () => {
    expect(source).not.toContain('setActive:NO error:');
  });
});

describe('SQLite', () => {
  test('replaces the Android error handler that deletes a corrupt database', () => {
    const source = readLibraryFile(
      'react-native-sqlite-storage/platforms/android/src/main/java/org/pgsqlite/SQLitePlugin.java',
    );
    expect(source).toMatch(/null, openFlags,\s+corruptDatabase ->/);
  });

  test('reaches the error callback after a failed open on iOS', () => {
    const source = readLibraryFile(
      'react-native-sqlite-storage/platforms/ios/SQLite.m',
    );
    expect(source).not.toMatch(/"Unable to open DB"\];\s+return;/);
  });
});

test('the iOS slider ignores a vertical pan', () => {
  const source = readLibraryFile(
    '@react-native-community/slider/ios/RNCSliderComponentView.mm',
  );
  expect(source).toContain('fabs(velocity.x) >= fabs(velocity.y)');
});
