import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const OPENSSL_ARGUMENTS =
  "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=private.test -keyout key.pem -out cert.pem";

/** TLS options with a self-signed certificate, which no client trusts by default. */
export function generateCertificate() {
  const directory = mkdtempSync(join(tmpdir(), "taptrail-certificate-"));
  execFileSync("openssl", OPENSSL_ARGUMENTS.split(" "), { cwd: directory, stdio: "pipe" });
  const [key, cert] = ["key.pem", "cert.pem"].map((name) => readFileSync(join(directory, name)));
  rmSync(directory, { recursive: true });
  return { key, cert };
}
