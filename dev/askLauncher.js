import { urlOf } from './addresses.js';

export async function askLauncher(path, body = {}) {
  const reply = await fetch(urlOf('control') + path, {
    method: 'POST',
    body: JSON.stringify(body),
  });
  const answer = await reply.json();
  if (!reply.ok) throw new Error(answer.error);
  return answer;
}
