import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppMark } from "@/components/AppMark";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Column } from "@/components/layout/Flex";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TopBar } from "@/components/layout/TopBar";
import { MenuRow, type MenuRowProps } from "@/components/lists/MenuRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Text } from "@/components/Text";
import { useOpenWebPage } from "@/components/useOpenWebPage";
import { useServices } from "@/services/ServicesContext";
import { colors, sizes } from "@/theme/tokens";
import { DatasetSection } from "./DatasetSection";

const ODBL_URL = "https://opendatacommons.org/licenses/odbl/1-0/";

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  return (
    <Screen>
      <TopBar title={t("about.title")} />
      <ScrollContent>
        <Card hasContours>
          <AppMark />
          <Column gap="xxs">
            <Text variant="wordmark">{t("common.appName")}</Text>
            <Text variant="eyebrow" color="accent">
              {t("about.version", { version: Constants.expoConfig?.version ?? "" })}
            </Text>
          </Column>
          <Text color="textSecondary">{t("about.introduction")}</Text>
        </Card>
        <RowGroup>
          <LinkRow
            icon="file-document-outline"
            title={t("about.legal.terms")}
            url={`${apiUrl}/terms`}
          />
          <LinkRow
            icon="shield-lock-outline"
            title={t("about.legal.privacy")}
            url={`${apiUrl}/privacy`}
          />
          <LinkRow
            icon="license"
            title={t("about.legal.licence")}
            subtitle={t("about.legal.licenceScope")}
            url={ODBL_URL}
          />
        </RowGroup>
        <DatasetSection dataset="trails" />
        <DatasetSection dataset="catalog" />
      </ScrollContent>
    </Screen>
  );
}

function LinkRow({ url, ...props }: MenuRowProps & { url: string }): ReactNode {
  const openWebPage = useOpenWebPage();
  return (
    <MenuRow role="link" onPress={() => openWebPage(url)} {...props}>
      <Icon name="open-in-new" color={colors.textMuted} size={sizes.smallIcon} />
    </MenuRow>
  );
}
