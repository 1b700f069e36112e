import type { ReactNode } from "react";
import {
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
  useController,
} from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { Chip } from "../controls/Chip";
import type { IconName } from "../Icon";
import { Field } from "./Field";

interface ChoiceFieldProps<Input extends FieldValues, Output, Name extends FieldPath<Input>> {
  form: UseFormReturn<Input, unknown, Output>;
  name: Name;
  label: string;
  options: readonly {
    value: FieldPathValue<Input, Name>;
    label: string;
    icon?: IconName;
    iconColor?: string;
  }[];
}

export function ChoiceField<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  form,
  name,
  label,
  options,
}: ChoiceFieldProps<Input, Output, Name>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(({ value, ...option }) => (
          <Chip
            key={option.label}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
            {...option}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
