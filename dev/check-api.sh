#!/usr/bin/env bash
# Fails when server/openapi.json or lib/api/generated differs from what the server's code produces.
set -euo pipefail
cd "$(dirname "$0")/.."

compute_checksum() {
  find server/openapi.json lib/api/generated -type f | sort | xargs cksum
}

previous_checksum=$(compute_checksum)
npm run --silent generate:api
if [ "$(compute_checksum)" != "$previous_checksum" ]; then
  echo "server/openapi.json or lib/api/generated was stale and has been regenerated; commit it." >&2
  exit 1
fi
