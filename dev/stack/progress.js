const REPORT_INTERVAL_S = 20;

/** Prints `label` every 20 s until `promise` settles, with no time limit. Returns its result. */
export async function reportProgress(label, promise) {
  let elapsedS = 0;
  const timerId = setInterval(() => {
    elapsedS += REPORT_INTERVAL_S;
    console.log(`${label}: still working after ${elapsedS} s.`);
  }, REPORT_INTERVAL_S * 1000);
  const result = await promise.finally(() => clearInterval(timerId));
  console.log(`${label}: done.`);
  return result;
}
