import type { ReactNode } from "react";
import { RecordRoute } from "@/navigation/RecordRoute";
import { EditProfileScreen } from "@/profiles/EditProfileScreen";

export default function EditProfileRoute(): ReactNode {
  return (
    <RecordRoute type="hikerProfile">
      {(profile) => <EditProfileScreen profile={profile} />}
    </RecordRoute>
  );
}
