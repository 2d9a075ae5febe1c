/** Cloud Run's regional quota in a new project. A deploy starts one instance of every function. */
const VCPU_QUOTA = 20;

// Cloud Run allows concurrent requests only with a whole vCPU.
const DEFAULT_SIZE = { cpu: 0.25, memory: '512MiB', concurrency: 1 };
const LOW_LATENCY_SIZE = { cpu: 1, memory: '512MiB', concurrency: 40 };
const LARGE_PAYLOAD_SIZE = { cpu: 1, memory: '1GiB', concurrency: 8 };
// Four 430 km tracks of MAX_FIXES, scored at once in one process, peak at about 660 MiB resident.
const SCORING_SIZE = { cpu: 1, memory: '1GiB', concurrency: 4 };

const SIZES_BY_FUNCTION = {
  submitActivity: SCORING_SIZE,
  savePhoto: LARGE_PAYLOAD_SIZE,
  exportAccountPage: LARGE_PAYLOAD_SIZE,
  createProfile: LOW_LATENCY_SIZE,
  confirmDiscovery: LOW_LATENCY_SIZE,
  getLeaderboard: LOW_LATENCY_SIZE,
  redeemOffer: LOW_LATENCY_SIZE,
  openShift: LOW_LATENCY_SIZE,
  checkVoucher: LOW_LATENCY_SIZE,
  confirmVoucher: LOW_LATENCY_SIZE,
};

export const getInstanceSize = (name) => SIZES_BY_FUNCTION[name] ?? DEFAULT_SIZE;

/** Throws if one instance of each function in `names` would exceed VCPU_QUOTA. */
export function assertWithinQuota(names) {
  const vcpuCount = names.reduce((sum, name) => sum + getInstanceSize(name).cpu, 0);
  if (vcpuCount > VCPU_QUOTA) {
    throw new Error(
      `${names.length} functions need ${vcpuCount} vCPUs, above VCPU_QUOTA (${VCPU_QUOTA}). Shorten SIZES_BY_FUNCTION.`,
    );
  }
}
