import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useAccount } from "@/data/account";
import { paths } from "@/data/paths";
import { Page } from "@/layout/page";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { SegmentedControl } from "@/ui/controls/segmented-control";
import { ScrollColumn } from "@/ui/scroll-column";
import { Text } from "@/ui/text";
import { useThemePreference } from "@/ui/theme/preference";
import { AccountCard } from "./account-card";
import { DevicesCard } from "./devices-card";
import { NotificationsCard } from "./notifications-card";
import { StorageCard } from "./storage-card";

const THEME_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function SettingsPage(): ReactNode {
  const { serverUrl } = useAccount();
  const [theme, setTheme] = useThemePreference();
  return (
    <Page title="Settings">
      <ScrollColumn>
        <AccountCard />
        <LabeledGroup title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={setTheme}
          />
        </LabeledGroup>
        <NotificationsCard />
        <StorageCard />
        <DevicesCard />
        <LabeledGroup title="Your data">
          <Card>
            <CardRow
              title="Delete my data"
              description="See what would go before you confirm."
              tone="danger"
              onPress={() => router.push(paths.deleteData)}
            />
          </Card>
        </LabeledGroup>
        <Text size="small" tone="muted" isCentered>
          Taptrail {Constants.expoConfig?.version} · {new URL(serverUrl).host}
        </Text>
      </ScrollColumn>
    </Page>
  );
}
