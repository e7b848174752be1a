export { takePickerResult as getDocumentAsync } from "../support/picked-files";
