import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { navigateBack } from "@/lib/navigateBack";
import { useAppDispatch } from "@/store/hooks";
import { createRecord, updateRecord } from "@/store/recordActions";
import { ProfileForm } from "./form/ProfileForm";
import type { ProfileValues } from "./form/profileSchema";

/** Creates a profile, and assigns it to the pack `packId` if that is given. */
export function NewProfileScreen({ packId }: { packId?: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function createProfile(values: ProfileValues): void {
    const profileId = dispatch(createRecord({ type: "hikerProfile", ...values }));
    if (packId) dispatch(updateRecord("pack", packId, { profileId }));
    navigateBack();
  }

  return (
    <Screen>
      <TopBar title={t("profiles.newProfile")} />
      <ProfileForm onSave={createProfile} />
    </Screen>
  );
}
