#!/usr/bin/env bash
# Renders the PNG icons from src/assets/icon.svg. Requires Chromium and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/../.."

ios_assets=ios/Evenstride/Images.xcassets
android_resources=android/app/src/main/res
temp_directory=$(mktemp -d)
trap 'rm -r "$temp_directory"' EXIT

# Chromium does not start as root with its sandbox on.
sandbox_flag=
if [ "$(id -u)" = 0 ]; then sandbox_flag=--no-sandbox; fi

# Arguments: output name, CSS border radius.
render_master() {
  echo "<body style='margin:0'><img src='file://$PWD/src/assets/icon.svg' width='1024' style='border-radius:$2'>" \
    >"$temp_directory/$1.html"
  "${CHROMIUM_PATH:-chromium}" --headless $sandbox_flag --default-background-color=00000000 \
    --window-size=1280,1280 --screenshot="$temp_directory/$1.png" "$temp_directory/$1.html"
}

# Arguments: master name, size in pixels, output path.
resize_master() {
  convert "$temp_directory/$1.png" -crop 1024x1024+0+0 +repage -resize "$2x$2" -strip "$3"
}

render_master square 0
render_master round 50%

# PNG24 has no alpha channel, which the App Store rejects in an app icon.
for size in 40 58 60 80 87 120 180 1024; do
  resize_master square "$size" "PNG24:$ios_assets/AppIcon.appiconset/icon-$size.png"
done
for size in 320 480; do
  resize_master round "$size" "PNG32:$ios_assets/LaunchIcon.imageset/icon-$size.png"
done
# For Android 7, which has no adaptive icons.
for entry in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  resize_master round "${entry#*:}" "PNG32:$android_resources/mipmap-${entry%:*}/ic_launcher.png"
done
