import { extname } from "node:path";
import { Router, type RequestHandler } from "express";
import serveCompressed from "express-static-gzip";

const CONTENT_HASH_PATTERN = /[.-][\da-f]{32}[.@]/;

/** Serves the exported web app. A path with no file extension is a page, and gets index.html. */
export function createWebAppHandler(directory: string): RequestHandler {
  const serveFile = serveCompressed(directory, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: {
      cacheControl: false,
      setHeaders(response, filePath) {
        const isImmutable = CONTENT_HASH_PATTERN.test(filePath);
        response.setHeader(
          "Cache-Control",
          isImmutable ? "public, max-age=31536000, immutable" : "no-cache",
        );
      },
    },
  });
  return Router().use((request, _response, next) => {
    if (extname(request.path) === "" && request.accepts("html")) request.url = "/index.html";
    next();
  }, serveFile);
}
