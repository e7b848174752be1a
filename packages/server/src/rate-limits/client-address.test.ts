import { expect, test } from "vitest";
import { getClientAddress } from "./client-address";

test.each([
  ["203.0.113.7", "203.0.113.7"],
  ["::ffff:203.0.113.7", "203.0.113.7"],
  ["2001:db8:1:2:aaaa:bbbb:cccc:dddd", "2001:db8:1:2::"],
  ["fe80::1%eth0", "fe80::"],
  [undefined, ""],
])("%s is counted as %j", (ip, expectedAddress) => {
  expect(getClientAddress({ ip })).toBe(expectedAddress);
});
