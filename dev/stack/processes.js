import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const ROOT = join(import.meta.dirname, '../..');
export const DEV = join(ROOT, 'dev');

/** A reason not to start that the developer can mend. It is shown with no stack. */
export class SetupError extends Error {}

const children = new Set();
let scratchDir;

/** A path in a folder that lasts as long as this run. */
export const scratch = (name) =>
  join((scratchDir ??= mkdtempSync(join(tmpdir(), 'cobblehop-'))), name);

/** Starts a program in its own process group, so that its children stop with it. */
export function start(command, args, { onOutput, env, ...options } = {}) {
  const child = spawn(command, args, {
    ...options,
    env: { ...process.env, ...env },
    detached: true,
    stdio: options.stdio ?? ['ignore', 'pipe', 'pipe'],
  });
  child.output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text) => {
      child.output = (child.output + text).slice(-8000);
      onOutput?.(text);
    });
  }
  child.ended = once(child, 'exit').then(([code]) => {
    children.delete(child);
    return code ?? 1;
  });
  children.add(child);
  return child;
}

/** Waits until `isReady()`, and fails with the program's last words if it ends first. */
export async function whenReady(child, name, isReady) {
  while (!(await isReady())) {
    if (!children.has(child)) throw new SetupError(`${name} did not start:\n${child.output}`);
    await sleep(200);
  }
}

async function stop(child) {
  // The program itself goes first: the Firebase CLI has to stop Java, which is outside its group.
  child.kill('SIGINT');
  await Promise.race([child.ended, sleep(15_000)]);
  try {
    process.kill(-child.pid, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH' && error.code !== 'EPERM') throw error;
  }
}

/** Runs `main`, then stops all it started and exits with its code. Ctrl-C does the same. */
export async function runThenStop(main) {
  const interrupted = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  const crashed = once(process, 'uncaughtException').then(([error]) => Promise.reject(error));
  const code = await Promise.race([main(), interrupted, crashed]).catch((error) => {
    console.error(error instanceof SetupError ? error.message : error);
    return 1;
  });
  await Promise.all([...children].map(stop));
  if (scratchDir) rmSync(scratchDir, { recursive: true, force: true });
  process.exit(code);
}
