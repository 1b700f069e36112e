import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Pack } from "@/api/schema.generated";
import { BenefitRow } from "@/billing/BenefitRow";
import { Card } from "@/components/Card";
import { Button } from "@/components/controls/Button";
import { IconTile } from "@/components/IconTile";
import { BottomBar } from "@/components/layout/BottomBar";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { RowGroup } from "@/components/lists/RowGroup";
import { Text } from "@/components/Text";
import { openUpgrade } from "@/lib/openUpgrade";
import { colors } from "@/theme/tokens";
import { ProfileInputRow } from "./CalorieInputRows";

const FACTORS = [
  { name: "body", icon: "heart-pulse" },
  { name: "trail", icon: "image-filter-hdr-outline" },
  { name: "pack", icon: "bag-personal-outline" },
] as const;

/** The free tier's Calories screen. Assigning a profile needs no subscription. */
export function LockedCalories({ pack }: { pack: Pack }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <Card hasContours>
          <IconTile icon="lock-outline" color={colors.warning} />
          <Text variant="heading" role="heading">
            {t("calories.locked.title")}
          </Text>
          <Text color="textSecondary">{t("calories.locked.message")}</Text>
          <View>
            {FACTORS.map(({ name, icon }) => (
              <BenefitRow
                key={name}
                icon={icon}
                title={t(`calories.locked.factors.${name}.title`)}
                message={t(`calories.locked.factors.${name}.message`)}
              />
            ))}
          </View>
        </Card>
        <RowGroup>
          <ProfileInputRow pack={pack} />
        </RowGroup>
      </ScrollContent>
      <BottomBar>
        <Button label={t("calories.locked.action")} onPress={() => openUpgrade("calories")} />
      </BottomBar>
    </>
  );
}
