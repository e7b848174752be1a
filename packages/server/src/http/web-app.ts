import { basename, extname } from "node:path";
import { APP_PAGE_PATTERN } from "@taptrail/protocol/app-pages";
import { Router, type Request, type RequestHandler } from "express";
import serveCompressed from "express-static-gzip";

const CONTENT_HASH_PATTERN = /[.-][\da-f]{32}[.@]/;

/** Outside the app's paths a wildcard does not count as HTML, so an API client gets a JSON 404. */
function isPageRequest(request: Request): boolean {
  if (extname(request.path) !== "") return false;
  return APP_PAGE_PATTERN.test(request.path) || request.accepts().includes("text/html");
}

/** Serves the exported web app. Every page gets index.html. */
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
        // A mail client loads the logo from another origin.
        if (basename(filePath) === "mail-logo.png")
          response.setHeader("Cross-Origin-Resource-Policy", "cross-origin");
      },
    },
  });
  return Router().use((request, _response, next) => {
    if (isPageRequest(request)) request.url = "/index.html";
    next();
  }, serveFile);
}
