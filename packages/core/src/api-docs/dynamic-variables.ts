const SAMPLE_UUID = "3fa85f64-5717-4562-b3fc-2c963f66afa6";

/** The first pattern that matches a name gives its value. */
const SAMPLE_VALUES: [RegExp, string][] = [
  [/guid$|uuid$/i, SAMPLE_UUID],
  [/^\$timestamp$/, "1896082200"],
  [/isoTimestamp|Date(?:Future|Past|Recent)/, "2030-01-31T09:30:00.000Z"],
  [/Int$|Latitude|Longitude/, "42"],
  [/Price/, "19.99"],
  [/BankAccount$|CreditCardMask/, "12345678"],
  [/Boolean/, "true"],
  [/Email/, "name@example.com"],
  [/Url$|Image$/, "https://example.com"],
  [/DomainName/, "example.com"],
  [/IPV6/, "2001:db8::1"],
  [/IP$/, "192.0.2.1"],
  [/Phone/, "202-555-0100"],
  [/HexColor/, "#336699"],
  [/CountryCode/, "GB"],
  [/CurrencyCode/, "EUR"],
  [/Semver/, "1.0.0"],
  [/^\$random/, "example"],
];

/** A sample for one of Postman's generated variables, such as `$guid`. */
export function findDynamicValue(name: string): string | undefined {
  if (!name.startsWith("$")) return undefined;
  return SAMPLE_VALUES.find(([pattern]) => pattern.test(name))?.[1];
}
