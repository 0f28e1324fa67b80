import ipaddr from 'ipaddr.js'

/** Returns the rate-limit key of an IP address. One IPv6 client controls a whole /64 network. */
export function getClientKey(ipAddress = ''): string {
  if (!ipaddr.IPv6.isValid(ipAddress)) return ipAddress
  const address = ipaddr.process(ipAddress)
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString()
}
