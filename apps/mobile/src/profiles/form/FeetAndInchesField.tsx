import { type ReactNode, useRef } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { InputBox, type InputBoxProps } from "@/components/controls/InputBox";
import { Field } from "@/components/forms/Field";
import { FieldRow } from "@/components/forms/FieldRow";
import { Tag } from "@/components/Tag";
import { joinHeightInput, splitHeightInput } from "./heightInput";
import type { ProfileFormState } from "./profileSchema";

export function FeetAndInchesField({ form }: { form: ProfileFormState }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: "heightCm" });
  const inchesInputRef = useRef<TextInput>(null);
  const { feetText, inchesText } = splitHeightInput(field.value);
  const label = t("profiles.fields.height");

  function getInputProps(unit: string): InputBoxProps {
    return {
      "aria-label": `${label} (${unit})`,
      accessory: <Tag label={unit} />,
      hasError: fieldState.invalid,
      enterKeyHint: "next",
      submitBehavior: "submit",
    };
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <FieldRow>
        <InputBox
          ref={field.ref}
          inputMode="numeric"
          value={feetText}
          onChangeText={(text) => field.onChange(joinHeightInput(text, inchesText))}
          onSubmitEditing={() => inchesInputRef.current?.focus()}
          {...getInputProps(t("profiles.units.feet"))}
        />
        <InputBox
          ref={inchesInputRef}
          inputMode="decimal"
          value={inchesText}
          onChangeText={(text) => field.onChange(joinHeightInput(feetText, text))}
          onSubmitEditing={() => form.setFocus("weightKg")}
          {...getInputProps(t("profiles.units.inches"))}
        />
      </FieldRow>
    </Field>
  );
}
