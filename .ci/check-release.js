// Validates the files that check-release.sh writes to the directory in argv[2].
const {readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');

const PROJECT_ROOT = path.dirname(__dirname);
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|bench|server)\//;

const outputDirectory = process.argv[2];

function readOutputJson(fileName) {
  return JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
}

function isNativeLibrary(packageName) {
  const fileNames = readdirSync(
    path.join(PROJECT_ROOT, 'node_modules', packageName),
  );
  return (
    packageName !== 'react-native' &&
    fileNames.some(fileName => fileName.endsWith('.podspec'))
  );
}

function findAutolinkingErrors(libraryNames, platform) {
  const linkedLibraries = readOutputJson('autolinking.json').dependencies;
  return libraryNames
    .filter(name => !linkedLibraries[name]?.platforms[platform])
    .map(name => `${name} is not autolinked on ${platform}`);
}

function findBundleErrors(platform) {
  return readOutputJson(`${platform}.bundle.map`)
    .sources.map(source => path.relative(PROJECT_ROOT, source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map(source => `The ${platform} release bundle contains ${source}`);
}

const nativeLibraries = Object.keys(dependencies).filter(isNativeLibrary);
const errors = PLATFORMS.flatMap(platform => [
  ...findAutolinkingErrors(nativeLibraries, platform),
  ...findBundleErrors(platform),
]);

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exit(1);
}
console.log(
  `${nativeLibraries.length} native libraries are autolinked, and both bundles contain only release code.`,
);
