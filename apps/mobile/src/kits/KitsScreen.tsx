import { FREE_TIER_LIMITS } from "@tareline/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTierLimit } from "@/billing/limits";
import { useIsPro } from "@/billing/useIsPro";
import { Button } from "@/components/controls/Button";
import { BottomBar } from "@/components/layout/BottomBar";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { List } from "@/components/lists/List";
import { useDialogs } from "@/components/overlays/useDialogs";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { createRecord } from "@/store/recordActions";
import { usePullToSync } from "@/sync/usePullToSync";
import { KitCard } from "./KitCard";
import { selectKits } from "./kitSelectors";
import { NoKits } from "./NoKits";

export function KitsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPro = useIsPro();
  const kits = useAppSelector(selectKits);
  const { showNameDialog } = useDialogs();
  const { runWithinLimit } = useTierLimit("kit");
  const refreshProps = usePullToSync();

  const hasKits = kits.length > 0;
  const isWithinFreeTier = !isPro && kits.length <= FREE_TIER_LIMITS.kit;
  const summary = isWithinFreeTier
    ? t("kits.freeKitsUsed", { count: kits.length, limit: FREE_TIER_LIMITS.kit })
    : t("kits.kitCount", { count: kits.length });

  function startNewKit(): void {
    showNameDialog({
      title: t("kits.newKit"),
      initialName: t("kits.defaultName", { number: kits.length + 1 }),
      submitLabel: t("kits.create"),
      onSubmit(name) {
        const kitId = dispatch(createRecord({ type: "kit", name }));
        router.push(`/kits/${kitId}`);
      },
    });
  }

  return (
    <Screen>
      <TopBar title={t("gear.kits")} subtitle={hasKits ? summary : undefined} />
      {hasKits ? (
        <List
          data={kits}
          keyExtractor={(kit) => kit.id}
          renderItem={({ item: kit }) => <KitCard kit={kit} />}
          {...refreshProps}
        />
      ) : (
        <NoKits />
      )}
      <BottomBar>
        <Button icon="plus" label={t("kits.newKit")} onPress={() => runWithinLimit(startNewKit)} />
      </BottomBar>
    </Screen>
  );
}
