import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { HikerProfile } from "@/api/schema.generated";
import { IconButton } from "@/components/controls/IconButton";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { useDialogs } from "@/components/overlays/useDialogs";
import { navigateBack } from "@/lib/navigateBack";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { deleteRecords, updateRecord } from "@/store/recordActions";
import { ProfileForm } from "./form/ProfileForm";
import type { ProfileValues } from "./form/profileSchema";
import { selectProfilePackCount } from "./profileSelectors";

export function EditProfileScreen({ profile }: { profile: HikerProfile }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showConfirmation } = useDialogs();
  const packCount = useAppSelector((state) => selectProfilePackCount(state, profile.id));

  function saveChanges(_values: ProfileValues, changedValues: Partial<ProfileValues>): void {
    dispatch(updateRecord("hikerProfile", profile.id, changedValues));
    navigateBack();
  }

  function confirmDeletion(): void {
    showConfirmation({
      title: t("profiles.delete.title", { name: profile.name }),
      message: t("profiles.delete.message", { count: packCount }),
      confirmLabel: t("profiles.delete.action"),
      onConfirm: () => dispatch(deleteRecords([profile])),
    });
  }

  return (
    <Screen>
      <TopBar title={t("profiles.editProfile")}>
        <IconButton
          icon="trash-can-outline"
          label={t("profiles.delete.action")}
          onPress={confirmDeletion}
        />
      </TopBar>
      <ProfileForm initialProfile={profile} onSave={saveChanges} />
    </Screen>
  );
}
