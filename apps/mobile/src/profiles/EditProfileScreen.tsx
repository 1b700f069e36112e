import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { HikerProfile } from "@/api/schema.generated";
import { DeleteButton } from "@/components/controls/DeleteButton";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { navigateBack } from "@/lib/navigateBack";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { deleteRecords, updateRecord } from "@/store/recordActions";
import { ProfileForm } from "./form/ProfileForm";
import type { ProfileValues } from "./form/profileSchema";
import { selectProfilePackCount } from "./profileSelectors";

export function EditProfileScreen({ profile }: { profile: HikerProfile }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const packCount = useAppSelector((state) => selectProfilePackCount(state, profile.id));

  function saveChanges(_values: ProfileValues, changedValues: Partial<ProfileValues>): void {
    dispatch(updateRecord("hikerProfile", profile.id, changedValues));
    navigateBack();
  }

  return (
    <Screen>
      <TopBar title={t("profiles.editProfile")}>
        <DeleteButton
          label={t("profiles.delete.action")}
          title={t("profiles.delete.title", { name: profile.name })}
          message={t("profiles.delete.message", { count: packCount })}
          onConfirm={() => dispatch(deleteRecords([profile]))}
        />
      </TopBar>
      <ProfileForm initialProfile={profile} onSave={saveChanges} />
    </Screen>
  );
}
