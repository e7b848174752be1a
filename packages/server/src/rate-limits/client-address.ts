import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** The client's IPv4 address, or its IPv6 /64 network: one subscriber controls a whole /64. */
export function getClientAddress({ ip = "" }: Pick<Request, "ip">): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === "ipv4") return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}
