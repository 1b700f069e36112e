import { getMeasurementUnit, PACES, TERRAINS } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FieldRow } from "@/components/forms/FieldRow";
import { FormBody } from "@/components/forms/FormBody";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { useFormUnitSystem } from "@/store/hooks";
import { TrailNameField } from "@/trails/TrailNameField";
import { DateRangeField } from "./DateRangeField";
import { buildTripSchema, type TripValues, toTripInputs } from "./tripSchema";

interface TripFormProps {
  initialTrip: TripValues;
  onSave(values: TripValues, changedValues: Partial<TripValues>): void;
}

/** The number pads of iOS have no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

export function TripForm({ initialTrip, onSave }: TripFormProps): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useFormUnitSystem();
  const { form, submitForm } = useRecordForm({
    schema: buildTripSchema(unitSystem),
    defaultValues: toTripInputs(initialTrip, unitSystem),
    onSave,
  });

  const temperatureUnit = getMeasurementUnit("temperature", unitSystem);
  const terrainOptions = [
    { value: null, label: t("trips.notSet") },
    ...TERRAINS.map((terrain) => ({ value: terrain, label: t(`trips.terrains.${terrain}`) })),
  ];
  const paceOptions = PACES.map((pace) => ({ value: pace, label: t(`trips.paces.${pace}`) }));

  return (
    <FormBody onSubmit={submitForm}>
      <TextField form={form} name="name" label={t("trips.fields.name")} />
      <DateRangeField form={form} />
      <TrailNameField form={form} />
      <FieldRow>
        <TextField
          form={form}
          name="distanceKm"
          nextName="elevationGainM"
          label={t("trips.fields.distanceKm")}
          unit={getMeasurementUnit("distance", unitSystem)}
          inputMode="decimal"
        />
        <TextField
          form={form}
          name="elevationGainM"
          nextName="tempMinC"
          label={t("trips.fields.elevationGainM")}
          unit={getMeasurementUnit("elevation", unitSystem)}
          inputMode="decimal"
        />
      </FieldRow>
      <FieldRow>
        <TextField
          form={form}
          name="tempMinC"
          nextName="tempMaxC"
          label={t("trips.fields.tempMinC")}
          unit={temperatureUnit}
          keyboardType={SIGNED_KEYBOARD_TYPE}
        />
        <TextField
          form={form}
          name="tempMaxC"
          label={t("trips.fields.tempMaxC")}
          unit={temperatureUnit}
          keyboardType={SIGNED_KEYBOARD_TYPE}
        />
      </FieldRow>
      <ChoiceField
        form={form}
        name="terrain"
        label={t("trips.fields.terrain")}
        options={terrainOptions}
      />
      <ChoiceField form={form} name="pace" label={t("trips.fields.pace")} options={paceOptions} />
    </FormBody>
  );
}
