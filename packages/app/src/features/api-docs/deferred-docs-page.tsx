export { ApiDocsPage } from "./reference-views";
