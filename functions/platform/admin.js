import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** A project's database and accounts with the server's rights, for tools that run outside it. */
export function openProject(projectId) {
  const app = initializeApp({ projectId }, projectId);
  return { db: getFirestore(app), auth: getAuth(app) };
}
