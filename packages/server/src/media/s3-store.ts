import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NoSuchKey,
  NotFound,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";
import pLimit from "p-limit";
import type { MediaStore } from "./store";

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 60_000;
/** A download holds its socket for as long as the visitor takes to read it. */
const AGENT_OPTIONS = { maxSockets: 500 };
const MAX_CONCURRENT_DELETIONS = 16;

export interface S3Options {
  bucket: string;
  region: string;
  /** Absent for Amazon S3. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

function ignoreMissingKey(error: unknown): null {
  if (error instanceof NoSuchKey || error instanceof NotFound) return null;
  throw error;
}

export function createS3Store({ bucket, region, endpoint, ...credentials }: S3Options): MediaStore {
  const client = new S3Client({
    region,
    endpoint,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Several S3-compatible stores reject the SDK's default checksum headers.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
  const limitDeletions = pLimit(MAX_CONCURRENT_DELETIONS);

  return {
    async writeObject(path, content) {
      // The SDK can retry only a body that it can replay, and objects are about 20 MB at most.
      const body = content instanceof Readable ? await buffer(content) : content;
      await client.send(new PutObjectCommand({ Bucket: bucket, Key: path, Body: body }));
    },
    async readObject(path, range) {
      const command = new GetObjectCommand({
        Bucket: bucket,
        Key: path,
        Range: range && `bytes=${range.start}-${range.end}`,
      });
      const object = await client.send(command).catch(ignoreMissingKey);
      if (!object) return null;
      if (!(object.Body instanceof Readable)) throw new Error(`GetObject ${path} has no body`);
      const size = Number(object.ContentRange?.split("/")[1] ?? object.ContentLength);
      return { stream: object.Body, size };
    },
    async measureObject(path) {
      const command = new HeadObjectCommand({ Bucket: bucket, Key: path });
      return (await client.send(command).catch(ignoreMissingKey))?.ContentLength ?? null;
    },
    async deleteObject(path) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: path }));
    },
    async deletePrefix(prefix) {
      const pages = paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: `${prefix}/` });
      for await (const { Contents: objects = [] } of pages) {
        const commands = objects.map(({ Key }) => new DeleteObjectCommand({ Bucket: bucket, Key }));
        await Promise.all(commands.map((command) => limitDeletions(() => client.send(command))));
      }
    },
  };
}
