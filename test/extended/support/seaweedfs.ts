import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { CreateBucketCommand, S3Client } from "@aws-sdk/client-s3";
import { createMediaStore } from "@taptrail/server/media/create-store";
import { vi } from "vitest";
import which from "which";
import { listenOnLoopback } from "../../../dev/listen";

const BUCKET = "taptrail";
const STARTUP_POLLING = { timeout: 120_000, interval: 500 };
const SERVICES = ["s3", "master", "volume", "filer"];
const PORT_FLAGS = SERVICES.flatMap((service) => [`-${service}.port`, `-${service}.port.grpc`]);

/** Null on a machine without SeaweedFS. */
export const WEED_PATH = which.sync("weed", { nothrow: true });

if (!WEED_PATH) console.warn("SeaweedFS (weed) is not on PATH, so the S3 cases are left out.");

async function findFreePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer());
  const ports = await Promise.all(servers.map((server) => listenOnLoopback(server)));
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

/** Starts SeaweedFS on loopback with one bucket, and returns the server's settings for it. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(join(tmpdir(), "taptrail-seaweedfs-"));
  const credentials = { accessKeyId: "taptrail", secretAccessKey: randomUUID() };
  const identity = {
    name: "taptrail",
    actions: ["Admin"],
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
  };
  await writeFile(join(directory, "s3.json"), JSON.stringify({ identities: [identity] }));

  const ports = await findFreePorts(PORT_FLAGS.length);
  const flags = [
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    "-ip=127.0.0.1",
    "-ip.bind=127.0.0.1",
    "-master.telemetry=false",
    "-master.peers=none",
    "-master.volumeSizeLimitMB=64",
    "-volume.max=32",
    "-s3",
    "-s3.config=s3.json",
    "-s3.port.iceberg=0",
    `-dir=${directory}`,
    `-s3.localSocket=${join(directory, "s3.sock")}`,
    `-filer.localSocket=${join(directory, "filer.sock")}`,
  ];
  const weed = spawn(WEED_PATH, ["server", ...flags], { cwd: directory, stdio: "ignore" });
  const exit = once(weed, "exit");

  async function close() {
    weed.kill("SIGKILL");
    await exit;
    await rm(directory, { recursive: true });
    // No flag moves these sockets into `directory`.
    for (const [index, service] of SERVICES.entries())
      await rm(`/tmp/seaweedfs-${service}-grpc-${ports[2 * index + 1]}.sock`, { force: true });
  }

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const settings = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: BUCKET,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
  const client = new S3Client({ endpoint, credentials, region: "us-east-1", forcePathStyle: true });
  const store = createMediaStore(settings);
  try {
    await vi.waitFor(
      () => client.send(new CreateBucketCommand({ Bucket: BUCKET })),
      STARTUP_POLLING,
    );
    // The S3 gateway answers before a volume is writable.
    await vi.waitFor(() => store.writeObject("startup/probe", Buffer.alloc(1)), STARTUP_POLLING);
  } catch (error) {
    await close();
    throw error;
  }
  return { settings, close };
}
