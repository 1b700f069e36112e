import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../controls/Button";
import { BottomBar } from "../layout/BottomBar";
import { ScrollContent } from "../layout/ScrollContent";

/** A form's scrolling fields, and its Save button, which the keyboard never covers. */
export function FormBody({
  onSubmit,
  children,
}: PropsWithChildren<{ onSubmit(): void }>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>{children}</ScrollContent>
      <BottomBar>
        <Button label={t("common.save")} onPress={onSubmit} />
      </BottomBar>
    </>
  );
}
