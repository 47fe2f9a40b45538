#!/bin/bash
# Xcode build phase. A release build needs an https SERVER_URL and loses the local network exception.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

cd "$SRCROOT/.."
settings_file=${ENVFILE:-.env}
if ! grep -Eqs "^(export +)?SERVER_URL *= *[\"']?https://" "$settings_file"; then
  echo "error: SERVER_URL in $settings_file must start with https:// in a release build" >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
