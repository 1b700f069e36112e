import { useKeepAwake } from "expo-keep-awake";
import { router, useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { BottomBar } from "@/components/layout/BottomBar";
import { Column } from "@/components/layout/Flex";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { Notice } from "@/components/Notice";
import { useDialogs } from "@/components/overlays/useDialogs";
import { navigateBack } from "@/lib/navigateBack";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { EmptyPackMessage } from "../EmptyPackMessage";
import { selectPackLines } from "../packSelectors";
import { ChecklistFilterBar } from "./ChecklistFilterBar";
import { ChecklistList } from "./ChecklistList";
import { setChecklistMode } from "./checklistActions";
import { ProgressCard } from "./ProgressCard";
import type { ChecklistFilter } from "./useChecklistEntries";
import { useChecklistProgress } from "./useChecklistProgress";

/** Each row and counter subscribes to the store itself, so a tick does not render this component. */
export function ChecklistScreen({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { showMenu } = useDialogs();
  const [filter, setFilter] = useState<ChecklistFilter>("all");
  const hasLines = useAppSelector((state) => selectPackLines(state, pack.id).length > 0);

  function openAddGear(): void {
    router.push(`/packs/${pack.id}/add-gear`);
  }

  function exitChecklistMode(): void {
    dispatch(setChecklistMode(pack.id, false));
    navigateBack();
  }

  function openMenu(): void {
    showMenu({
      title: pack.name,
      items: [
        { icon: "plus", title: t("packs.addGear"), onPress: openAddGear },
        {
          icon: "playlist-remove",
          title: t("checklist.turnOff"),
          subtitle: t("checklist.turnOffHint"),
          onPress: exitChecklistMode,
        },
      ],
    });
  }

  return (
    <Screen>
      {isFocused && <WakeLock />}
      <TopBar title={t("packs.checklist")} subtitle={pack.name}>
        <IconButton icon="dots-horizontal" label={t("common.moreActions")} onPress={openMenu} />
      </TopBar>
      {hasLines ? (
        <>
          <ProgressCard packId={pack.id} />
          <ChecklistFilterBar packId={pack.id} filter={filter} onChange={setFilter} />
          <ChecklistList packId={pack.id} filter={filter} />
          <CompletionBar packId={pack.id} onFinish={exitChecklistMode} />
        </>
      ) : (
        <EmptyPackMessage
          packId={pack.id}
          icon="format-list-checks"
          title={t("checklist.empty.all.title")}
          message={t("checklist.empty.all.message")}
        />
      )}
    </Screen>
  );
}

/** Keeps the screen awake while it is mounted. */
function WakeLock(): ReactNode {
  // Deactivation rejects if the system refused the lock, or if Android has destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function CompletionBar({ packId, onFinish }: { packId: string; onFinish(): void }): ReactNode {
  const { t } = useTranslation();
  const { isComplete } = useChecklistProgress(packId);
  if (!isComplete) return null;
  return (
    <BottomBar>
      <Column gap="sm">
        <Notice icon="check-all" color="accent" message={t("checklist.complete")} />
        <Button label={t("checklist.finish")} onPress={onFinish} />
      </Column>
    </BottomBar>
  );
}
