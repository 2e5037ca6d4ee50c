const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = {
  android: './google-services.json',
  ios: './GoogleService-Info.plist',
};

/** Returns the Firebase file of each platform, or null when the project root has neither. */
function findFirebaseFiles() {
  const missingFiles = Object.values(FIREBASE_FILES).filter(
    (file) => !existsSync(path.join(__dirname, '..', file)),
  );
  if (missingFiles.length === 1) {
    throw new Error(
      `${missingFiles[0]} is missing. Provide both Firebase files, or neither.`,
    );
  }
  return missingFiles.length === 0 ? FIREBASE_FILES : null;
}

module.exports = { findFirebaseFiles };
