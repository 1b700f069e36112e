import { BODY_TYPES, getMeasurementUnit, SEXES } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FieldRow } from "@/components/forms/FieldRow";
import { FormBody } from "@/components/forms/FormBody";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { Text } from "@/components/Text";
import { useFormUnitSystem } from "@/store/hooks";
import { FeetAndInchesField } from "./FeetAndInchesField";
import {
  BLANK_PROFILE_INPUTS,
  buildProfileSchema,
  type ProfileValues,
  toProfileInputs,
} from "./profileSchema";

interface ProfileFormProps {
  initialProfile?: ProfileValues;
  onSave(values: ProfileValues, changedValues: Partial<ProfileValues>): void;
}

export function ProfileForm({ initialProfile, onSave }: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useFormUnitSystem();
  const { form, submitForm } = useRecordForm({
    schema: buildProfileSchema(unitSystem),
    defaultValues: initialProfile
      ? toProfileInputs(initialProfile, unitSystem)
      : BLANK_PROFILE_INPUTS,
    onSave,
  });

  return (
    <FormBody onSubmit={submitForm}>
      <TextField
        form={form}
        name="name"
        nextName="heightCm"
        label={t("common.name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {unitSystem === "imperial" ? (
        <FeetAndInchesField form={form} />
      ) : (
        <TextField
          form={form}
          name="heightCm"
          nextName="weightKg"
          label={t("profiles.fields.height")}
          unit={getMeasurementUnit("height", unitSystem)}
          inputMode="decimal"
        />
      )}
      <FieldRow>
        <TextField
          form={form}
          name="weightKg"
          nextName="age"
          label={t("profiles.fields.weight")}
          unit={getMeasurementUnit("bodyWeight", unitSystem)}
          inputMode="decimal"
        />
        <TextField
          form={form}
          name="age"
          label={t("profiles.fields.age")}
          unit={t("profiles.units.years")}
          inputMode="numeric"
        />
      </FieldRow>
      <ChoiceField
        form={form}
        name="sex"
        label={t("profiles.fields.sex")}
        options={SEXES.map((value) => ({ value, label: t(`profiles.sexes.${value}`) }))}
      />
      <ChoiceField
        form={form}
        name="bodyType"
        label={t("profiles.fields.bodyType")}
        options={BODY_TYPES.map((value) => ({ value, label: t(`profiles.bodyTypes.${value}`) }))}
      />
      <Text variant="caption" color="textMuted">
        {t("profiles.privacyNote")}
      </Text>
    </FormBody>
  );
}
