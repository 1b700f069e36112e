import { formatWeight, UNIT_SYSTEMS, type UnitSystem } from "@tareline/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppMark } from "@/components/AppMark";
import { Card } from "@/components/Card";
import { Button } from "@/components/controls/Button";
import { CheckMark } from "@/components/controls/CheckMark";
import { SpringTouchable } from "@/components/controls/SpringTouchable";
import { BottomBar } from "@/components/layout/BottomBar";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/Text";
import { useAppDispatch } from "@/store/hooks";
import { saveUnitSystem } from "@/store/unitSystem";
import { useAccount } from "@/sync/AccountProvider";
import { colors, spacing } from "@/theme/tokens";

const EXAMPLE_GRAMS = 1200;

export function FirstRunScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const dispatch = useAppDispatch();
  const [selectedSystem, setSelectedSystem] = useState<UnitSystem>("metric");

  return (
    <Screen hasContours>
      <ScrollContent contentContainerStyle={styles.content}>
        <AppMark />
        <Text variant="title" role="heading">
          {t("settings.firstRun.title")}
        </Text>
        <Text variant="lead" color="textSecondary" style={styles.message}>
          {t("settings.firstRun.message")}
        </Text>
        {UNIT_SYSTEMS.map((unitSystem) => {
          const isSelected = unitSystem === selectedSystem;
          return (
            <SpringTouchable
              key={unitSystem}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setSelectedSystem(unitSystem)}
            >
              <Card style={[styles.option, isSelected && styles.selectedOption]}>
                <ListRow
                  leading={<CheckMark isChecked={isSelected} />}
                  title={t(`settings.unitSystems.${unitSystem}`)}
                  subtitle={t(`settings.unitDescriptions.${unitSystem}`)}
                  subtitleLineCount={0}
                  value={formatWeight(EXAMPLE_GRAMS, unitSystem)}
                  hasDivider={false}
                />
              </Card>
            </SpringTouchable>
          );
        })}
      </ScrollContent>
      <BottomBar>
        <Button
          label={t("settings.firstRun.submit")}
          onPress={() => dispatch(saveUnitSystem(user.id, selectedSystem))}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
  message: { marginBottom: spacing.lg },
  option: { paddingVertical: spacing.sm },
  selectedOption: { borderColor: colors.accent },
});
