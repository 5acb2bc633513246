const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Firebase's files in the app's folder, or null. Autolinking reads this too, as plain JavaScript. */
function firebaseFiles(appFolder) {
  const given = Object.entries(FILES).filter(([, file]) => existsSync(join(appFolder, file)));
  return given.length > 0 ? Object.fromEntries(given) : null;
}

module.exports = { firebaseFiles };
