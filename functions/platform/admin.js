import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

/** For tools outside functions/, which cannot resolve firebase-admin themselves. */
export const DELETE_FIELD = FieldValue.delete();

/** A project's database and accounts with the server's rights, for tools that run outside it. */
export function openProject(projectId) {
  const app = initializeApp({ projectId }, projectId);
  return { db: getFirestore(app), auth: getAuth(app) };
}
