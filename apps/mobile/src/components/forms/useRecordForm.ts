import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { type DefaultValues, type FieldValues, type UseFormReturn, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useInitialValue } from "@/lib/useInitialValue";
import { useDialogs } from "../overlays/useDialogs";

interface RecordFormOptions<Input extends FieldValues, Output extends FieldValues> {
  /** Converts each input, a primitive, to the output field of the same name. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /**
   * Called at most once, and must close the screen. An edit saves only `changedValues`, so that it
   * neither rounds a converted value nor reverts a field that another device changed meanwhile.
   */
  onSave(values: Output, changedValues: Partial<Output>): void;
}

interface RecordForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submitForm(): void;
}

/** The form of a screen that edits one record. Leaving it with unsaved changes asks first. */
export function useRecordForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSave,
}: RecordFormOptions<Input, Output>): RecordForm<Input, Output> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showConfirmation } = useDialogs();
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, isSubmitted } = form.formState;
  const initialInputs: FieldValues = useInitialValue(defaultValues);
  const hasSavedRef = useRef(false);

  // Some rules span two fields, so after a failed submit each change revalidates the whole form.
  useEffect(() => {
    if (!isSubmitted) return;
    return form.watch(() => form.trigger()).unsubscribe;
  }, [form, isSubmitted]);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (hasSavedRef.current) return leaveScreen();
    showConfirmation({
      title: t("common.unsavedChanges.title"),
      message: t("common.unsavedChanges.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.unsavedChanges.keepEditing"),
      onConfirm: leaveScreen,
    });
  });

  function saveValues(values: Output): void {
    if (hasSavedRef.current) return;
    hasSavedRef.current = true;
    const inputs: FieldValues = form.getValues();
    const changedValues: Partial<Output> = {};
    for (const name in values) {
      if (inputs[name] !== initialInputs[name]) changedValues[name] = values[name];
    }
    onSave(values, changedValues);
  }

  return { form, submitForm: () => form.handleSubmit(saveValues)() };
}
