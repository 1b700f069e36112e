import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/Screen";
import { useToast } from "@/components/overlays/ToastProvider";
import { navigateBack } from "@/lib/navigateBack";
import { useAppSelector } from "@/store/hooks";
import { selectVisibleRecord } from "@/store/recordSelectors";
import type { RecordOf } from "@/store/records";

type RoutedType = "gearItem" | "trip" | "pack" | "kit" | "hikerProfile";

interface RecordRouteProps<Type extends RoutedType> {
  type: Type;
  children(record: RecordOf<Type>): ReactNode;
}

/** Renders the record that the route's `id` names. Deleting it, on any device, closes the screen. */
export function RecordRoute<Type extends RoutedType>({
  type,
  children,
}: RecordRouteProps<Type>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useAppSelector((state) => selectVisibleRecord(state, type, id));
  return record ? children(record) : <DeletedRecordScreen type={type} />;
}

function DeletedRecordScreen({ type }: { type: RoutedType }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();

  useFocusEffect(
    useCallback(() => {
      showToast({ message: t("common.recordDeleted", { type: t(`common.recordTypes.${type}`) }) });
      navigateBack();
    }, [showToast, t, type]),
  );

  return <Screen />;
}
