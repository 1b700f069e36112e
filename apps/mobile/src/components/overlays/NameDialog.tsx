import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { Button } from "../controls/Button";
import { InputBox } from "../controls/InputBox";
import { Field } from "../forms/Field";
import { buildNameSchema } from "../forms/fieldSchemas";
import { Column } from "../layout/Flex";
import { OverlayHeader } from "./OverlayHeader";
import { useOverlay } from "./OverlayProvider";

export interface NameDialogOptions {
  title: string;
  initialName: string;
  submitLabel: string;
  onSubmit(name: string): void;
}

export function NameDialog({
  title,
  initialName,
  submitLabel,
  onSubmit,
}: NameDialogOptions): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = buildNameSchema().safeParse(text);
  const error = hasSubmitted ? result.error?.issues[0]?.message : undefined;

  // iOS applies `selectTextOnFocus` to a `focus()` call, but not to `autoFocus`.
  useEffect(() => inputRef.current?.focus(), []);

  function submitName(): void {
    setHasSubmitted(true);
    if (!result.success) return;
    closeOverlay();
    onSubmit(result.data);
  }

  return (
    <>
      <OverlayHeader title={title} />
      <Field label={t("common.name")} error={error}>
        <InputBox
          ref={inputRef}
          aria-label={t("common.name")}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitName}
          hasError={error !== undefined}
          enterKeyHint="done"
          autoFocus
          selectTextOnFocus
        />
      </Field>
      <Column gap="sm">
        <Button label={submitLabel} onPress={submitName} />
        <Button variant="secondary" label={t("common.cancel")} onPress={closeOverlay} />
      </Column>
    </>
  );
}
