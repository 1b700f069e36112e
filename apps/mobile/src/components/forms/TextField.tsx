import type { ReactNode } from "react";
import {
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
  useController,
} from "react-hook-form";
import { InputBox, type InputBoxProps } from "../controls/InputBox";
import { Tag } from "../Tag";
import { Field } from "./Field";

interface TextFieldProps<Input extends FieldValues, Output> extends InputBoxProps {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  label: string;
  unit?: string;
  /** The field that the return key focuses. */
  nextName?: FieldPathByValue<Input, string>;
}

export function TextField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  unit,
  nextName,
  ...props
}: TextFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const returnKeyProps: InputBoxProps = nextName
    ? {
        enterKeyHint: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { enterKeyHint: props.multiline ? "enter" : "done" };

  return (
    <Field label={label} error={fieldState.error?.message}>
      <InputBox
        ref={field.ref}
        aria-label={unit ? `${label} (${unit})` : label}
        value={field.value}
        onChangeText={field.onChange}
        hasError={fieldState.invalid}
        accessory={unit ? <Tag label={unit} /> : null}
        {...returnKeyProps}
        {...props}
      />
    </Field>
  );
}
