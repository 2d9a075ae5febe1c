import { CODE_ALPHABET, spacedCode, tidyCode } from '../../functions/game/codes.js';
import { accountId } from '../../functions/game/inputs/fields.js';
import { getNameKey } from '../../functions/game/text.js';
import { getVoucherState } from '../../functions/game/vouchers.js';
import { friendCodeRef, profileRef, readAll } from '../../functions/platform/paths.js';
import { getVoucherRef } from '../../functions/rewards/paths.js';
import { exportRewardData } from '../../functions/rewards/userData.js';
import { InputError } from '../InputError.js';
import { oneLine } from '../textFile.js';
import { listAuditEntries } from './auditLog.js';
import { formatAuditLog, formatSection, formatUtcTime } from './format.js';

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]+$`);

async function findIdByEmail({ auth }, text) {
  if (!/^\S+@\S+$/.test(text)) return undefined;
  const { users } = await auth.getUsers([{ email: text.toLowerCase() }]);
  return users[0]?.uid;
}

async function findExistingId({ db }, text) {
  const exists = accountId.safeParse(text).success && (await profileRef(db, text).get()).exists;
  return exists ? text : undefined;
}

async function findIdByCode({ db }, text) {
  const code = tidyCode(text);
  if (!CODE_PATTERN.test(code)) return undefined;
  const [friendCode, voucher] = await readAll(db, [
    friendCodeRef(db, code),
    getVoucherRef(db, code),
  ]);
  return (friendCode ?? voucher)?.profileId;
}

/** Names are neither unique nor indexed, so this reads every profile. */
async function findIdByName({ db }, text) {
  const { docs } = await db.collection('profiles').select('displayName', 'friendCode').get();
  const nameKey = getNameKey(text);
  const matches = docs.filter((profile) => getNameKey(profile.get('displayName')) === nameKey);
  if (matches.length <= 1) return matches[0]?.id;
  const codes = matches.map((profile) => profile.get('friendCode')).join(', ');
  throw new InputError(`Several explorers are named "${text}". Use a friend code: ${codes}.`);
}

/** Resolves an e-mail address, account id, friend code, voucher code or name to an account id. */
export async function getExplorerId(project, typedText) {
  const text = oneLine(typedText);
  for (const findId of [findIdByEmail, findExistingId, findIdByCode, findIdByName]) {
    const uid = await findId(project, text);
    if (uid) return uid;
  }
  throw new InputError(
    `No explorer has the e-mail address, id, friend code, voucher code or name "${text}".`,
  );
}

/** Lists are newest first. `ledger` has at most `maxLedgerCount` entries. */
export async function describeExplorer(db, uid, { now, maxLedgerCount }) {
  const ref = profileRef(db, uid);
  const [snapshot, ledger, vouchers, auditLog] = await Promise.all([
    ref.get(),
    ref.collection('ledger').orderBy('at', 'desc').limit(maxLedgerCount).get(),
    exportRewardData({ db, uid }),
    listAuditEntries(ref),
  ]);
  if (!snapshot.exists) throw new InputError(`The account ${uid} has no profile.`);
  const profile = snapshot.data();
  const { displayName, friendCode, createdAt, level, totalPoints, spendablePoints } = profile;
  return {
    id: uid,
    displayName,
    friendCode,
    createdAt,
    level,
    totalPoints,
    spendablePoints,
    isRedeemingSuspended: Boolean(profile.isRedeemingSuspended),
    ledger: ledger.docs.map((document) => document.data()),
    vouchers: vouchers.map((voucher) => ({ ...voucher, state: getVoucherState(voucher, now) })),
    auditLog,
  };
}

const formatLedgerEntry = ({ at, kind, total, spendable }) =>
  `${formatUtcTime(at)}  ${kind.padEnd(17)}  total ${total}, spendable ${spendable}`;

function formatVoucher({ issuedAt, code, state, title, partnerName, cost, usedAt }) {
  const confirmation = usedAt ? `, confirmed ${formatUtcTime(usedAt)}` : '';
  return `${formatUtcTime(issuedAt)}  ${spacedCode(code)}  ${state.padEnd(8)}  ${title} at ${partnerName}, ${cost} points${confirmation}`;
}

export const formatExplorer = (explorer) =>
  [
    `${explorer.displayName} (id ${explorer.id}, friend code ${explorer.friendCode})`,
    `Joined ${formatUtcTime(explorer.createdAt)}. Level ${explorer.level}, ${explorer.totalPoints} points earned, ${explorer.spendablePoints} spendable.`,
    `Redeeming is ${explorer.isRedeemingSuspended ? 'suspended' : 'allowed'}.`,
    formatSection('Vouchers', explorer.vouchers.map(formatVoucher)),
    formatAuditLog(explorer.auditLog),
    formatSection('Latest ledger entries', explorer.ledger.map(formatLedgerEntry)),
  ].join('\n');
