import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { HikerProfile } from "@/api/schema.generated";
import { Button } from "@/components/controls/Button";
import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { BottomBar } from "@/components/layout/BottomBar";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { List } from "@/components/lists/List";
import { ListRow } from "@/components/lists/ListRow";
import { StateMessage } from "@/components/StateMessage";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { FirstPullGate } from "@/sync/FirstPullGate";
import { usePullToSync } from "@/sync/usePullToSync";
import { colors } from "@/theme/tokens";
import { selectProfiles } from "./profileSelectors";
import { describeProfile } from "./profileText";

export function ProfilesScreen(): ReactNode {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  const refreshProps = usePullToSync();
  return (
    <Screen>
      <TopBar title={t("profiles.title")} />
      {profiles.length > 0 ? (
        <List
          data={profiles}
          keyExtractor={(profile) => profile.id}
          renderItem={({ item: profile }) => <ProfileRow profile={profile} />}
          {...refreshProps}
        />
      ) : (
        <FirstPullGate>
          <StateMessage
            icon="hiking"
            title={t("profiles.empty.title")}
            message={t("profiles.empty.message")}
          />
        </FirstPullGate>
      )}
      <BottomBar>
        <Button
          icon="plus"
          label={t("profiles.newProfile")}
          onPress={() => router.push("/profiles/new")}
        />
      </BottomBar>
    </Screen>
  );
}

function ProfileRow({ profile }: { profile: HikerProfile }): ReactNode {
  const unitSystem = useAppSelector(selectUnitSystem);
  return (
    <ListRow
      leading={<IconTile icon="hiking" color={colors.accent} />}
      title={profile.name}
      subtitle={describeProfile(profile, unitSystem)}
      subtitleLineCount={0}
      onPress={() => router.push(`/profiles/${profile.id}`)}
    >
      <Icon name="chevron-right" color={colors.textMuted} />
    </ListRow>
  );
}
