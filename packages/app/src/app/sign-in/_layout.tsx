import type { ReactNode } from "react";
import { BackgroundLoader } from "@/shell/loading/background-loader";
import { PageStack } from "@/shell/page-stack";

export default function SignInLayout(): ReactNode {
  return (
    <>
      <PageStack />
      <BackgroundLoader />
    </>
  );
}
