export { importFiles, replaceImage } from "./import-files";
