#!/usr/bin/env bash
# Checks autolinking and builds both release bundles. Requires neither platform's SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=build/release
mkdir -p "$output_directory"

npx react-native config >"$output_directory/autolinking.json"
for platform in android ios; do
  npx react-native bundle --platform "$platform" --dev false --entry-file index.js \
    --bundle-output "$output_directory/$platform.bundle" \
    --sourcemap-output "$output_directory/$platform.bundle.map"
done

node .ci/check-release.js "$output_directory"
