#!/bin/sh
# Xcode build phase. Bundles the Firebase settings and uploads the debug
# symbols, when ios/GoogleService-Info.plist exists.
set -eu

settings_path="$SRCROOT/GoogleService-Info.plist"
bundled_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$settings_path" ]; then
  cp "$settings_path" "$bundled_path"
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$settings_path"
else
  rm -f "$bundled_path"
  echo "note: $settings_path does not exist, so this build sends no crash reports."
fi
