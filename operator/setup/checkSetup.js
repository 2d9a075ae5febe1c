import { isHostedProject } from '../project.js';
import { DATABASE_CHECKS } from './databaseChecks.js';
import { PROJECT_CHECKS } from './projectChecks.js';
import { SETTING_CHECKS } from './settingChecks.js';

/** Resolves to `{ subject, problems }` for each check. One that throws does not stop the others. */
export function runChecks(checksBySubject, context) {
  return Promise.all(
    Object.entries(checksBySubject).map(async ([subject, check]) => {
      const problems = [];
      try {
        for await (const problem of check(context)) problems.push(problem);
      } catch (error) {
        problems.push(error.message);
      }
      return { subject, problems };
    }),
  );
}

/**
 * Runs every check that can run. `clients` is `{ openDatabase, getResource, resolveApiKey }`.
 * Resolves to `{ results, skippedSubjects }`.
 */
export async function checkSetup(clients) {
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const isHosted = projectId && isHostedProject(projectId);
  const checks = {
    ...SETTING_CHECKS,
    ...(projectId && DATABASE_CHECKS),
    ...(isHosted && PROJECT_CHECKS),
  };
  const subjects = Object.keys({ ...DATABASE_CHECKS, ...PROJECT_CHECKS });
  return {
    results: await runChecks(checks, { ...clients, projectId }),
    skippedSubjects: subjects.filter((subject) => !checks[subject]),
  };
}
