#!/bin/bash
# Xcode build phase. With SENTRY_AUTH_TOKEN set, it also uploads the bundle's source map.
set -e

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
bundle_script="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

if [ -z "$SENTRY_AUTH_TOKEN" ]; then
  exec "$bundle_script"
fi
sentry_manifest=$("$NODE_BINARY" --print "require.resolve('@sentry/react-native/package.json')")
exec /bin/bash "$(dirname "$sentry_manifest")/scripts/sentry-xcode.sh" "$bundle_script"
