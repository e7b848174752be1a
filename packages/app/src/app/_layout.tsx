import type { ReactNode } from "react";
import { deviceServices } from "@/platform/device-services";
import { AppRoot } from "@/shell/app-root";

export { AppErrorBoundary as ErrorBoundary } from "@/layout/fallback-pages";

export default function RootLayout(): ReactNode {
  return <AppRoot services={deviceServices} />;
}
