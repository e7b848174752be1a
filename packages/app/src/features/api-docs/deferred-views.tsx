export { EndpointReference } from "./reference-views";
