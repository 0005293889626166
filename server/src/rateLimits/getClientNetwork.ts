import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_LENGTH = 64;

/** The client's IPv4 address, or its IPv6 /64 prefix, because one IPv6 client can use any address in its prefix. */
export const getClientNetwork = ({ ip }: { ip: string }): string => {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/${IPV6_PREFIX_LENGTH}`).toString();
};
