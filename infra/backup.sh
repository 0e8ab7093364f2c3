#!/usr/bin/env bash
# Copies the database at DATABASE_URL and the photos in DATA_DIR to a new folder. The server may keep running.
set -euo pipefail
target=${1:?Usage: backup.sh NEW_FOLDER}
photos=${DATA_DIR:?Set DATA_DIR}/photos
: "${DATABASE_URL:?Set DATABASE_URL}"

umask 077
mkdir -p "$(dirname "$target")"
mkdir "$target" "$target/photos"

# A saved photo never changes. Copying before and after the dump catches those added or removed meanwhile.
copy_once() { [ ! -d "$photos" ] || cp -au "$photos/." "$target/photos"; }
# cp fails when a file is deleted under it. A lasting fault fails every try.
copy_photos() { copy_once || copy_once || copy_once; }
started=$(date +%s)
copy_photos
# The newest may have been caught half written, so they are left to the second copy.
find "$target/photos" -type f -newermt "@$((started - 60))" -delete
pg_dump --format=custom --file="$target/database.partial" "$DATABASE_URL"
copy_photos
mv "$target/database.partial" "$target/database.dump"
echo "Backed up to $target"
