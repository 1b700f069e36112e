import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Pack } from "@/api/schema.generated";
import type { MenuItem } from "@/components/overlays/Menu";
import { useDialogs } from "@/components/overlays/useDialogs";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { updateRecord } from "@/store/recordActions";
import { selectUnitSystem } from "@/store/unitSystem";
import { selectPackProfile, selectProfiles } from "./profileSelectors";
import { describeProfile } from "./profileText";

/** Returns the function that opens the menu which assigns an existing or new profile to `pack`. */
export function useProfileMenu(pack: Pack): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showMenu } = useDialogs();
  const unitSystem = useAppSelector(selectUnitSystem);
  const profiles = useAppSelector(selectProfiles);
  const assignedProfile = useAppSelector((state) => selectPackProfile(state, pack));

  function assignProfile(profileId: string | null): void {
    dispatch(updateRecord("pack", pack.id, { profileId }));
  }

  return () =>
    showMenu({
      title: t("profiles.menu.title"),
      items: [
        ...profiles.map(
          (profile): MenuItem => ({
            icon: "hiking",
            title: profile.name,
            subtitle: describeProfile(profile, unitSystem),
            isSelected: profile === assignedProfile,
            onPress: () => assignProfile(profile.id),
          }),
        ),
        {
          icon: "account-off-outline",
          title: t("profiles.menu.none"),
          isSelected: !assignedProfile,
          onPress: () => assignProfile(null),
        },
        {
          icon: "plus",
          title: t("profiles.newProfile"),
          onPress: () => router.push(`/packs/${pack.id}/new-profile`),
        },
      ],
    });
}
