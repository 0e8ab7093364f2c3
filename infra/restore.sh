#!/usr/bin/env bash
# Restores what backup.sh made. It changes nothing unless the database at DATABASE_URL is empty.
set -euo pipefail
source=${1:?Usage: restore.sh BACKUP_FOLDER}
photos=${DATA_DIR:?Set DATA_DIR}/photos

pg_restore --single-transaction --no-owner --no-privileges --dbname="${DATABASE_URL:?Set DATABASE_URL}" \
  "$source/database.dump"
psql --quiet --command='vacuum analyze' "$DATABASE_URL"
mkdir -p "$photos"
cp -a "$source/photos/." "$photos"
echo "Restored from $source"
