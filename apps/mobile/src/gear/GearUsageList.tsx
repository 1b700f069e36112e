import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/forms/Field";
import { MenuRow } from "@/components/lists/MenuRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Text } from "@/components/Text";
import type { GearUsage } from "./gearSelectors";

export function GearUsageList({ usages }: { usages: GearUsage[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t("gear.usage.title")}>
      <RowGroup>
        {usages.map(({ container, trip }) => (
          <MenuRow
            key={container.id}
            icon={trip ? "bag-personal-outline" : "layers-outline"}
            title={container.name}
            subtitle={trip?.name ?? t("common.recordTypes.kit")}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted">
        {t("gear.usage.hint")}
      </Text>
    </Field>
  );
}
