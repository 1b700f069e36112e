import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Kit } from "@/api/schema.generated";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { BottomBar } from "@/components/layout/BottomBar";
import { Column } from "@/components/layout/Flex";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { CategoryList } from "@/components/lists/CategoryList";
import { useDialogs } from "@/components/overlays/useDialogs";
import { StateMessage } from "@/components/StateMessage";
import { useContainerMenuItems } from "@/gear/useContainerMenuItems";
import { FirstPullGate } from "@/sync/FirstPullGate";
import { OverLimitTag } from "@/sync/OverLimitTag";
import { usePullToSync } from "@/sync/usePullToSync";
import { KitLineRow } from "./KitLineRow";
import { KitSummaryCard } from "./KitSummaryCard";
import type { KitLine } from "./kitSelectors";
import { useKitLines } from "./useKitLines";

function renderLine(line: KitLine): ReactElement {
  return <KitLineRow line={line} />;
}

export function KitEditorScreen({ kit }: { kit: Kit }): ReactNode {
  const { t } = useTranslation();
  const lines = useKitLines(kit.id);
  const { showMenu } = useDialogs();
  const { renameItem, deleteItem } = useContainerMenuItems(kit);
  const refreshProps = usePullToSync();

  function openMenu(): void {
    showMenu({ title: kit.name, items: [renameItem, deleteItem] });
  }

  const header = (
    <Column>
      <OverLimitTag record={kit} />
      <KitSummaryCard lines={lines} />
    </Column>
  );

  return (
    <Screen>
      <TopBar title={kit.name} subtitle={t("common.itemCount", { count: lines.length })}>
        <IconButton icon="dots-horizontal" label={t("common.moreActions")} onPress={openMenu} />
      </TopBar>
      {lines.length > 0 ? (
        <CategoryList
          items={lines}
          renderItem={renderLine}
          ListHeaderComponent={header}
          {...refreshProps}
        />
      ) : (
        <FirstPullGate>
          <StateMessage
            icon="layers-outline"
            title={t("kits.emptyKit.title")}
            message={t("kits.emptyKit.message")}
          />
        </FirstPullGate>
      )}
      <BottomBar>
        <Button
          icon="plus"
          label={t("packs.addGear")}
          onPress={() => router.push(`/kits/${kit.id}/add-gear`)}
        />
      </BottomBar>
    </Screen>
  );
}
