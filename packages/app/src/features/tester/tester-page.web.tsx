import { Redirect } from "expo-router";
import type { ReactNode } from "react";

/** In a browser the server answers this route's address with its own tester page. */
export function TesterPage(): ReactNode {
  return <Redirect href="/" />;
}
