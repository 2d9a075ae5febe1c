/** Returns the Firebase settings, or throws an error that names each missing variable. */
export function readFirebaseSettings() {
  // Expo inlines a variable only where it is written out as `process.env.NAME`.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FUNCTIONS_ADDRESS: process.env.EXPO_PUBLIC_FUNCTIONS_ADDRESS,
  };
  const missingNames = Object.keys(variables).filter((name) => !variables[name]);
  if (missingNames.length > 0)
    throw new Error(`Missing in .env: ${missingNames.join(', ')}. See .env.example.`);

  return {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    functionsAddress: variables.EXPO_PUBLIC_FUNCTIONS_ADDRESS,
  };
}
