import { PROJECT, urlOf } from './addresses.js';

/** Follows the Auth emulator's latest link of one of `requestTypes`. Returns the account's address. */
async function followLatestLink(requestTypes, parameters = {}) {
  const listing = await fetch(`${urlOf('auth')}/emulator/v1/projects/${PROJECT}/oobCodes`);
  const { oobCodes } = await listing.json();
  const mail = oobCodes.findLast(({ requestType }) => requestTypes.includes(requestType));
  if (!mail) throw new Error(`No mail of type ${requestTypes.join(' or ')} has been requested.`);

  const response = await fetch(`${mail.oobLink}&${new URLSearchParams(parameters)}`);
  if (!response.ok)
    throw new Error(`The Auth emulator refused the link with status ${response.status}.`);
  return mail.newEmail ?? mail.email;
}

export const followResetLink = (newPassword) =>
  followLatestLink(['PASSWORD_RESET'], { newPassword });

export const followVerificationLink = () =>
  followLatestLink(['VERIFY_EMAIL', 'VERIFY_AND_CHANGE_EMAIL']);
