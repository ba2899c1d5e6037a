#!/bin/sh
# Xcode build phase: fails a release build that has no https API address.

[ "$CONFIGURATION" = Debug ] && exit 0

case "$APP_API_URL" in
  https://?*) ;;
  *)
    echo "error: OBITER_API_URL must be an https URL, but is \"$APP_API_URL\". See docs/phone-builds.md." >&2
    exit 1
    ;;
esac
