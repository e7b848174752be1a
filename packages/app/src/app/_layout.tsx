import type { ReactNode } from "react";
import { AppRoot } from "@/features/shell/app-root";
import { deviceServices } from "@/platform/device-services";

export default function RootLayout(): ReactNode {
  return <AppRoot services={deviceServices} />;
}
