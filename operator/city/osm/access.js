import { ACCESS, MODE_ACCESS, RIDE_ACCESS } from '../../../planner/network/access.js';

const ALLOWED_VALUES = new Set(['yes', 'designated', 'official', 'permissive', 'destination']);
const DENIED_VALUES = new Set(['no', 'private', 'military', 'permit', 'use_sidepath']);
const FOOT_HIGHWAYS = /^(footway|pedestrian|steps|corridor|platform|elevator|bridleway)$/;
const SHARED_HIGHWAYS =
  /^((trunk|primary|secondary|tertiary)(_link)?|residential|unclassified|living_street|service|road|track|path|cycleway)$/;
const UNBUILT_HIGHWAYS = /^(construction|proposed|planned|abandoned|disused|razed|no)$/;
const SOLID_BARRIERS = /^(wall|fence|hedge|retaining_wall)$/;
const FOOT_ONLY_BARRIERS = /^(stile|turnstile|full-height_turnstile|kissing_gate)$/;

/** The tag of a mode overrides `access`, which overrides the default of the highway type. */
function isPermitted(modeValue, accessValue, isDefault) {
  if (ALLOWED_VALUES.has(modeValue)) return true;
  return isDefault && !DENIED_VALUES.has(modeValue) && !DENIED_VALUES.has(accessValue);
}

const isEnclosed = ({ tunnel, indoor, highway, location }) =>
  tunnel === 'yes' || indoor === 'yes' || highway === 'corridor' || location === 'underground';

const isMotorRoad = (tags) =>
  tags.motorroad === 'yes' || (tags.highway.startsWith('trunk') && isEnclosed(tags));

const hasContraflowLane = (tags) =>
  ['cycleway', 'cycleway:left', 'cycleway:right'].some(
    (key) => tags[key]?.startsWith('opposite') || ['-1', 'no'].includes(tags[`${key}:oneway`]),
  );

function getRideDirections(tags) {
  const vehicleOneway = tags.oneway ?? (tags.junction === 'roundabout' ? 'yes' : undefined);
  const oneway =
    tags['oneway:bicycle'] ?? (vehicleOneway && hasContraflowLane(tags) ? 'no' : vehicleOneway);
  if (oneway === '-1') return ACCESS.rideBackward;
  return ['yes', 'true', '1'].includes(oneway) ? ACCESS.rideForward : RIDE_ACCESS;
}

/** Returns the ACCESS flags of an element with a `highway` tag, or 0 when it is closed. */
export function getHighwayAccess(tags) {
  const { highway, foot, bicycle, access } = tags;
  if (UNBUILT_HIGHWAYS.test(highway) || tags.route === 'ferry') return 0;

  const isShared = SHARED_HIGHWAYS.test(highway) && !isMotorRoad(tags);
  const canWalk = isPermitted(foot, access, isShared || FOOT_HIGHWAYS.test(highway));
  const isStepFree = highway !== 'steps';
  const canRide =
    isStepFree && bicycle !== 'dismount' && isPermitted(bicycle, tags.vehicle ?? access, isShared);
  const canPush = canWalk && (isStepFree || tags['ramp:bicycle'] === 'yes');

  const flags =
    (canWalk ? ACCESS.walk : 0) |
    (canRide ? getRideDirections(tags) : 0) |
    (canPush ? ACCESS.push : 0);
  return flags && isEnclosed(tags) ? flags | ACCESS.enclosed : flags;
}

/** Returns the ACCESS flags that a node with a `barrier` tag blocks. */
export function getBlockedAccess({ barrier, foot, bicycle, access, locked }) {
  const isOpen = !SOLID_BARRIERS.test(barrier) && locked !== 'yes';
  // The `access` tag of these barriers addresses drivers. Others pass beside them.
  const generalAccess = /^(bollard|block|lift_gate)$/.test(barrier) ? undefined : access;
  const canWalk = isPermitted(foot, generalAccess, isOpen);
  const canTakeBike = ALLOWED_VALUES.has(bicycle) || (canWalk && !FOOT_ONLY_BARRIERS.test(barrier));
  return (canWalk ? 0 : ACCESS.walk) | (canTakeBike ? 0 : MODE_ACCESS.bike);
}
