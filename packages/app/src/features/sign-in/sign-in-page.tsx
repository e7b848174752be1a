import { Redirect } from "expo-router";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { useAuthStore } from "@/data/auth-store";
import { useReturnHref } from "@/layout/return-href";
import { CodeForm } from "./code-form";
import { EmailStep } from "./email-step";
import { EntryFrame } from "./entry-frame";
import { ServerStep } from "./server-step";
import { useSignIn } from "./use-sign-in";

export function SignInPage(): ReactNode {
  const authStore = useAuthStore();
  const { serverUrl, credentials } = useStore(authStore);
  const returnHref = useReturnHref();
  const { requestCode, submitCode } = useSignIn();
  const [step, setStep] = useState<"server" | "email" | "code">("email");
  const [email, setEmail] = useState("");
  const [codeLength, setCodeLength] = useState<number>();
  if (credentials) return <Redirect href={returnHref} />;

  const showEmailStep = (): void => setStep("email");
  if (!serverUrl || step === "server") {
    return (
      <ServerStep
        currentUrl={serverUrl}
        onCancel={showEmailStep}
        onConnect={(newUrl) => {
          authStore.setState({ serverUrl: newUrl });
          showEmailStep();
        }}
      />
    );
  }
  if (step === "email") {
    return (
      <EmailStep
        serverUrl={serverUrl}
        initialEmail={email}
        onChangeServer={() => setStep("server")}
        onCodeSent={(recipient, sentCodeLength) => {
          setCodeLength(sentCodeLength);
          setEmail(recipient);
          setStep("code");
        }}
      />
    );
  }
  return (
    <EntryFrame
      title="Check your email"
      description={`We sent a code to ${email}.`}
      onBack={showEmailStep}
    >
      <CodeForm
        submitLabel="Sign in"
        codeLength={codeLength}
        onSubmit={(code) => submitCode(email, code)}
        onResend={() => requestCode(email)}
      />
    </EntryFrame>
  );
}
