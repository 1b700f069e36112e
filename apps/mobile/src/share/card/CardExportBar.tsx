import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { BottomBar } from "@/components/layout/BottomBar";
import { useToast } from "@/components/overlays/ToastProvider";
import { useDialogs } from "@/components/overlays/useDialogs";
import { useServices } from "@/services/ServicesContext";
import { captureCard, getCaptureSize } from "./captureCard";
import type { CardContent } from "./cardContent";
import { SummaryCard } from "./SummaryCard";

/** The Save and Share buttons, and the full-size, off-screen copy of the card that they capture. */
export function CardExportBar({ content }: { content: CardContent }): ReactNode {
  const { t } = useTranslation();
  const { crashReporter, fileService, photoLibrary } = useServices();
  const { showConfirmation } = useDialogs();
  const showToast = useToast();
  const cardRef = useRef<View>(null);

  async function saveCard(): Promise<void> {
    const outcome = await photoLibrary.saveImage(await captureCard(cardRef));
    if (outcome === "saved") return showToast({ message: t("share.card.saved") });
    showConfirmation({
      title: t("share.card.permission.title"),
      message: t("share.card.permission.message"),
      confirmLabel: t("share.card.permission.action"),
      isDestructive: false,
      onConfirm: () => Linking.openSettings(),
    });
  }

  async function shareCard(): Promise<void> {
    await fileService.sharePng(t("share.card.fileName"), await captureCard(cardRef));
  }

  function reportFailure(error: Error): void {
    crashReporter.reportError(error);
    showToast({ message: t("share.card.failed") });
  }

  const saveMutation = useMutation({ mutationFn: saveCard, onError: reportFailure });
  const shareMutation = useMutation({ mutationFn: shareCard, onError: reportFailure });

  return (
    <>
      <View aria-hidden style={styles.offScreen}>
        <SummaryCard ref={cardRef} content={content} width={getCaptureSize().width} />
      </View>
      <BottomBar>
        <Button
          variant="secondary"
          label={t("share.card.save")}
          isBusy={saveMutation.isPending}
          onPress={() => saveMutation.mutate()}
        />
        <Button
          icon="export-variant"
          label={t("packs.share")}
          isBusy={shareMutation.isPending}
          onPress={() => shareMutation.mutate()}
        />
      </BottomBar>
    </>
  );
}

// Far enough to the left that the back gesture, which slides the screen right, never reveals it.
const styles = StyleSheet.create({ offScreen: { position: "absolute", right: "200%", bottom: 0 } });
