import ipaddr from 'ipaddr.js';

// A subscriber can use any address of its prefix, which is commonly a /56.
const IPV6_PREFIX_BITS = 56;

const normalizeAddress = (text) =>
  ipaddr.isValid(text) ? ipaddr.process(text).toString() : 'unknown';

/**
 * Returns the address that the rate limits count for an Express `request`.
 *
 * `request.ip` is the first entry of X-Forwarded-For, which the caller can write. Google appends its
 * peer's address, so the caller is the last entry that is not one of `trustedProxies`.
 */
export function getClientAddress(request, trustedProxies = []) {
  const proxies = trustedProxies.map(normalizeAddress);
  const chain = request.headers?.['x-forwarded-for'] ?? request.ip;
  // A request over a Unix socket has no address.
  if (!chain) return undefined;
  const addresses = chain.split(',').map((entry) => normalizeAddress(entry.trim()));
  const address = addresses.findLast((entry) => !proxies.includes(entry)) ?? addresses[0];
  if (!ipaddr.IPv6.isValid(address)) return address;
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_BITS}`).toString();
}
