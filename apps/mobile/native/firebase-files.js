/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

function ifPresent(name) {
  return existsSync(join(__dirname, '..', name)) ? `./${name}` : undefined;
}

// Files rather than variables, because Xcode and Android Studio do not see the shell's environment.
exports.firebaseFiles = {
  ios: ifPresent('GoogleService-Info.plist'),
  android: ifPresent('google-services.json'),
};
