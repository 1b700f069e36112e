import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SubscriptionCard } from "@/billing/SubscriptionCard";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TitleBar } from "@/components/layout/TitleBar";
import { MenuRow } from "@/components/lists/MenuRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useAccount } from "@/sync/AccountProvider";
import { AccountRows } from "./AccountRows";
import { DataRows } from "./DataRows";
import { UnitSwitch } from "./UnitSwitch";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <Screen>
      <TitleBar title={t("common.tabs.settings")} subtitle={user.email} />
      <ScrollContent>
        <SubscriptionCard />
        <RowGroup>
          <MenuRow icon="scale" title={t("settings.units")}>
            <UnitSwitch />
          </MenuRow>
          <MenuRow
            icon="hiking"
            title={t("settings.profiles")}
            hasChevron
            onPress={() => router.push("/profiles")}
          />
        </RowGroup>
        <DataRows />
        <RowGroup>
          <MenuRow
            icon="information-outline"
            title={t("settings.about")}
            hasChevron
            onPress={() => router.push("/about")}
          />
        </RowGroup>
        <AccountRows />
      </ScrollContent>
    </Screen>
  );
}
