import type { PropsWithChildren, ReactNode } from "react";
import { Column } from "../layout/Flex";
import { Text } from "../Text";
import { useAnnouncement } from "../useAnnouncement";

/** Puts a label above a control and its error below. */
export function Field({
  label,
  error,
  children,
}: PropsWithChildren<{ label?: string; error?: string }>): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {label ? (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}
