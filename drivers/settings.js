import { z } from 'zod';

const httpsUrl = z.url({ protocol: /^https$/ });
const isHttpsUrl = (value) => httpsUrl.safeParse(value).success;
const isEmail = (value) => z.email().safeParse(value).success;

// Expo inlines a variable only where it is written out as `process.env.NAME`.
const readRequiredVariables = () => ({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FUNCTIONS_ADDRESS: process.env.EXPO_PUBLIC_FUNCTIONS_ADDRESS,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  EXPO_PUBLIC_SUPPORT_CONTACT: process.env.EXPO_PUBLIC_SUPPORT_CONTACT,
});

/** Returns one error for the missing variables and one for each malformed variable. */
export function listSettingErrors() {
  const variables = readRequiredVariables();
  const missingNames = Object.keys(variables).filter((name) => !variables[name]);
  const policyUrl = variables.EXPO_PUBLIC_PRIVACY_POLICY_URL;
  const contact = variables.EXPO_PUBLIC_SUPPORT_CONTACT;
  const errors = [];
  if (missingNames.length > 0)
    errors.push(new Error(`Missing in .env: ${missingNames.join(', ')}. See .env.example.`));
  if (policyUrl && !isHttpsUrl(policyUrl))
    errors.push(
      new Error(`EXPO_PUBLIC_PRIVACY_POLICY_URL must be an https URL, not "${policyUrl}".`),
    );
  if (contact && !isEmail(contact) && !isHttpsUrl(contact))
    errors.push(
      new Error(
        `EXPO_PUBLIC_SUPPORT_CONTACT must be an e-mail address or an https URL, not "${contact}".`,
      ),
    );
  return errors;
}

/** Returns the settings that every build requires, or throws an error that names an invalid one. */
export function readSettings() {
  const [error] = listSettingErrors();
  if (error) throw error;

  const variables = readRequiredVariables();
  const supportContact = variables.EXPO_PUBLIC_SUPPORT_CONTACT;
  return {
    firebase: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
      functionsAddress: variables.EXPO_PUBLIC_FUNCTIONS_ADDRESS,
    },
    privacyPolicyUrl: variables.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    supportContact,
    supportUrl: isEmail(supportContact) ? `mailto:${supportContact}` : supportContact,
  };
}

/** Returns APPLICATION_ID, which exists only at build time. The pattern suits both iOS and Android. */
export function readApplicationId() {
  const id = process.env.APPLICATION_ID;
  if (!id) throw new Error('Missing in .env: APPLICATION_ID. See .env.example.');
  if (!/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i.test(id)) {
    throw new Error(
      `APPLICATION_ID must be dot-separated letters and digits, such as com.example.app, not "${id}".`,
    );
  }
  return id;
}
