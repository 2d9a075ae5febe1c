import { FRIEND_CODE_LENGTH } from '../game/codes.js';
import { friendCodeRef } from '../platform/paths.js';
import { randomCode } from '../platform/randomCode.js';

/** `readDocuments(...refs)` reads inside the transaction that will claim the code. */
export async function findUnusedFriendCode(db, readDocuments) {
  for (;;) {
    const code = randomCode(FRIEND_CODE_LENGTH);
    const [owner] = await readDocuments(friendCodeRef(db, code));
    if (!owner) return code;
  }
}
