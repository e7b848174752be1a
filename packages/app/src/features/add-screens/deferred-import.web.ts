import { createDeferredModule } from "@/platform/deferred-module.web";
import type * as Importer from "./import-files";

const importer = createDeferredModule(() => import("./import-files"));

export const importFiles: typeof Importer.importFiles = async (...parameters) =>
  (await importer.load()).importFiles(...parameters);

export const replaceImage: typeof Importer.replaceImage = async (...parameters) =>
  (await importer.load()).replaceImage(...parameters);
