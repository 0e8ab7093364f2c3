#!/usr/bin/env bash
# Copies the database at DATABASE_URL and the photos in DATA_DIR to a new folder. The server may keep running.
set -euo pipefail
target=${1:?Usage: backup.sh NEW_FOLDER}
photos=${DATA_DIR:?Set DATA_DIR}/photos
: "${DATABASE_URL:?Set DATABASE_URL}"

umask 077
mkdir -p "$(dirname "$target")"
mkdir "$target" "$target/photos"

# A photo's file never changes. Copying before and after the dump catches those added or removed meanwhile.
copy_photos() { [ ! -d "$photos" ] || cp -au "$photos/." "$target/photos"; }
copy_photos
pg_dump --format=custom --file="$target/database.partial" "$DATABASE_URL"
copy_photos
mv "$target/database.partial" "$target/database.dump"
echo "Backed up to $target"
