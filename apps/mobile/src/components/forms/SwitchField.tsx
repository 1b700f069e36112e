import type { ReactNode } from "react";
import {
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
  useController,
} from "react-hook-form";
import { SwitchRow } from "../lists/SwitchRow";

interface SwitchFieldProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPathByValue<Input, boolean>;
  title: string;
  subtitle?: string;
}

export function SwitchField<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: SwitchFieldProps<Input, Output>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow isOn={field.value} onChange={field.onChange} {...props} />;
}
