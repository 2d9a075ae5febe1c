/**
 * A document in every collection, and who may read it: `owner` (the explorer "me"), `explorers`
 * (anyone signed in) or `nobody`. A test fails when the server names a collection that isn't here.
 */
export const READERS = {
  'profiles/me': 'owner',
  'profiles/me/activities/a': 'owner',
  'profiles/me/activities/a/trackPoints/0': 'owner',
  'profiles/me/album/0': 'owner',
  'profiles/me/discoveries/p': 'owner',
  'profiles/me/earnedBadges/b': 'owner',
  'profiles/me/ledger/l': 'owner',
  'profiles/me/months/2027-01': 'owner',
  'profiles/me/ground/351-238': 'owner',
  'profiles/me/photos/p': 'owner',
  'profiles/me/relations/all': 'owner',
  'profiles/me/thumbnails/p': 'owner',
  'profiles/me/auditLog/a': 'nobody',
  'profiles/me/coverage/1': 'nobody',
  'profiles/me/limits/l': 'nobody',
  'profiles/me/receipts/r': 'nobody',
  'profiles/me/trackFingerprints/a': 'nobody',
  'vouchers/v': 'owner',

  'directory/cities': 'explorers',
  'cities/c': 'explorers',
  'cities/c/tiles/t': 'explorers',
  'places/p': 'explorers',
  'multiplierSchedules/c': 'explorers',
  'multiplierWindows/w': 'explorers',
  'offers/o': 'explorers',
  'shopLists/c': 'explorers',

  'deletions/me': 'nobody',
  'friendCodes/c': 'nobody',
  'friendships/f': 'nobody',
  'partners/p': 'nobody',
  'partners/p/auditLog/a': 'nobody',
  'pinAttempts/a': 'nobody',
  'placeEdits/e': 'nobody',
  'placeReports/r': 'nobody',
  'shifts/s': 'nobody',
  'somethingNew/x': 'nobody',
};
