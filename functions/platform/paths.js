export const profileRef = (db, uid) => db.collection('profiles').doc(uid);

/** A document under an explorer's profile, where it is deleted with the account. */
export const ownedRef = ({ db, uid }, collection, id) =>
  profileRef(db, uid).collection(collection).doc(id);

/** Marks an account as deleted. It lies outside the profile, which goes first. */
export const deletionRef = (db, uid) => db.collection('deletions').doc(uid);

export const friendCodeRef = (db, code) => db.collection('friendCodes').doc(code);

export const placeRef = (db, id) => db.collection('places').doc(id);

export const cityRef = (db, id) => db.collection('cities').doc(id);

export const directoryRef = (db) => db.doc('directory/cities');

/** The data of each document, or undefined, through a database or a transaction. */
export const readAll = async (reader, refs) =>
  refs.length ? (await reader.getAll(...refs)).map((doc) => doc.data()) : [];
