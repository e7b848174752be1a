import type { ReactNode } from "react";
import { AppRoot } from "@/features/shell/app-root";
import { deviceServices } from "@/platform/device-services";

export { AppErrorBoundary as ErrorBoundary } from "@/features/shell/fallback-pages";

export default function RootLayout(): ReactNode {
  return <AppRoot services={deviceServices} />;
}
