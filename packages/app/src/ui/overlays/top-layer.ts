export { Fragment as TopLayer } from "react";
