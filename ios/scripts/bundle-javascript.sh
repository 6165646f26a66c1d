#!/bin/bash
# Xcode build phase. Bundles index.js with the Expo CLI. A debug build loads it
# from Metro instead.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

if [[ "$CONFIGURATION" = Debug ]]; then
  export SKIP_BUNDLING=1
fi

PROJECT_ROOT="$(cd "$SRCROOT/.." && pwd -P)"
ENTRY_FILE="$PROJECT_ROOT/index.js"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', {paths: [require.resolve('expo/package.json')]})")"
BUNDLE_COMMAND=export:embed
export PROJECT_ROOT ENTRY_FILE CLI_PATH BUNDLE_COMMAND

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
