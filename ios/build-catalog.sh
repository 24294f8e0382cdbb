#!/bin/bash
# Xcode runs this before it copies the catalog into the app.
set -euo pipefail

PATH="$(dirname "$NODE_BINARY"):$PATH"
cd "$SRCROOT/.."

if [ "$CONFIGURATION" = Debug ]; then
  npm run catalog
else
  # Fails if only the starter catalog can be built.
  npm run catalog -- --release
fi
