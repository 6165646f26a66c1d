#!/bin/sh
# Xcode build phase. A debug build may use HTTP on the local network, for Metro
# and the dev API. Any other build needs an HTTPS API_URL.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

# react-native-config keeps the last assignment of a key.
assignment=$(grep -Es '^(export +)?API_URL *=' "$SRCROOT/../.env.production" | tail -n 1)
if ! echo "$assignment" | grep -Eq "^[^=]*= *[\"']?https://[^[:space:]\"']"; then
  echo "error: API_URL in .env.production must be an https:// address, got '$assignment'." >&2
  exit 1
fi
