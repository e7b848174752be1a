import type { Org } from "@taptrail/protocol/accounts";
import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { paths } from "@/data/paths";
import { useOrgs } from "@/data/use-orgs";
import { Avatar } from "@/ui/avatar";
import type { Command } from "@/ui/command";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { Logo } from "@/ui/logo";
import { Menu } from "@/ui/overlays/menu";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useSidebarAction } from "./sidebar-item";

export function OrgSwitcher({ org }: { org: Org | undefined }): ReactNode {
  const { data: orgs = [] } = useOrgs();
  const { isTouch } = useDensity();
  const runAction = useSidebarAction();
  const openPage = (href: string): void => runAction(() => router.navigate(href));
  const commands: Command[] = [
    ...orgs.map(({ id, name }) => ({
      id,
      label: name,
      isChecked: id === org?.id,
      run: () => openPage(paths.projects(id)),
    })),
    {
      id: "org-picker",
      label: "All organisations",
      description: "Create one or see your invitations",
      startsGroup: true,
      run: () => openPage(paths.orgPicker),
    },
  ];
  const name = org?.name ?? "Taptrail";
  return (
    <Menu title="Switch organisation" commands={commands}>
      {(trigger) => (
        <Touchable
          {...trigger}
          label={`${name}, switch organisation`}
          style={styles.trigger(isTouch)}
        >
          {org ? <Avatar id={org.id} name={org.name} /> : <Logo size={20} />}
          <Text font="medium" numberOfLines={1}>
            {name}
          </Text>
          <Icon icon={ChevronDown} tone="muted" size={16} />
        </Touchable>
      )}
    </Menu>
  );
}

const styles = StyleSheet.create({
  trigger: (isTouch: boolean) => ({
    minHeight: isTouch ? 44 : 36,
    flexDirection: "row",
    alignItems: "center",
    gap: isTouch ? 12 : 8,
    marginHorizontal: 8,
    marginVertical: 6,
    paddingHorizontal: 8,
    borderRadius: RADIUS.card,
  }),
});
