import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { openBrowserAsync } from "expo-web-browser";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Share, StyleSheet, View } from "react-native";
import { getErrorMessage } from "@/api/errorMessage";
import { Button } from "@/components/controls/Button";
import { Column, Row } from "@/components/layout/Flex";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/components/useAnnouncement";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { ShareStatusCard } from "./ShareStatusCard";

type LinkAction = "share" | "copy" | "open";

const LINK_ACTIONS: Record<LinkAction, (url: string) => Promise<unknown>> = {
  // iOS builds a link preview from `url`. Android ignores that field.
  share: (url) => Share.share(Platform.OS === "ios" ? { url } : { message: url }),
  copy: setStringAsync,
  open: openBrowserAsync,
};

/** The public link and its actions. `url` is null while the link is being requested. */
export function LinkCard({ url }: { url: string | null }): ReactNode {
  const { t } = useTranslation();
  const action = useMutation({
    mutationFn: async (name: LinkAction) => url && LINK_ACTIONS[name](url),
  });
  const isLoading = url === null;
  const pendingAction = action.isPending ? action.variables : null;
  const isCopied = action.isSuccess && action.variables === "copy";
  useAnnouncement(isCopied ? t("share.link.copied") : undefined);

  return (
    <ShareStatusCard
      icon="link-variant"
      color="accent"
      title={isLoading ? t("share.link.loadingTitle") : t("share.link.title")}
      message={t("share.link.message")}
    >
      <View style={styles.urlBox}>
        <Text variant="label" color={isLoading ? "textMuted" : "accent"} selectable>
          {url ?? t("share.link.loading")}
        </Text>
      </View>
      {action.error && <Notice color="danger" message={getErrorMessage(action.error)} />}
      <Column gap="sm">
        <Button
          icon="export-variant"
          label={t("share.link.share")}
          isBusy={isLoading || pendingAction === "share"}
          onPress={() => action.mutate("share")}
        />
        <Row>
          <Column isFlexible>
            <Button
              variant="secondary"
              icon={isCopied ? "check" : "content-copy"}
              label={isCopied ? t("share.link.copied") : t("share.link.copy")}
              isDisabled={isLoading}
              onPress={() => action.mutate("copy")}
            />
          </Column>
          <Column isFlexible>
            <Button
              variant="secondary"
              icon="open-in-new"
              label={t("share.link.open")}
              isBusy={pendingAction === "open"}
              isDisabled={isLoading}
              onPress={() => action.mutate("open")}
            />
          </Column>
        </Row>
      </Column>
    </ShareStatusCard>
  );
}

const styles = StyleSheet.create({
  urlBox: {
    minHeight: sizes.listRow,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
});
