#!/bin/sh
# Runs as a build phase of the app target.
set -eu

if [ "$CONFIGURATION" = Release ] && [ -z "${SERVER_HOST:-}" ]; then
  echo "error: A release build needs the build setting SERVER_HOST." >&2
  exit 1
fi

# Without a Firebase project's file, the app builds and runs with no push.
firebase_file="$SRCROOT/GoogleService-Info.plist"
if [ -f "$firebase_file" ]; then
  cp "$firebase_file" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi
