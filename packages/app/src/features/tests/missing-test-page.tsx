import type { ReactNode } from "react";
import { useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { MissingItemPage } from "@/layout/missing-item-page";

export function MissingTestPage(): ReactNode {
  const testsHref = paths.tests(useProjectSettings().id);
  return <MissingItemPage noun="test" parentHref={testsHref} actionLabel="Show all tests" />;
}
