import type { ReactNode } from "react";
import { Column } from "../layout/Flex";
import { Text } from "../Text";
import { useAnnouncement } from "../useAnnouncement";

export function OverlayHeader({ title, message }: { title: string; message?: string }): ReactNode {
  useAnnouncement(title);
  return (
    <Column gap="xs">
      <Text variant="barTitle" role="heading">
        {title}
      </Text>
      {message ? <Text color="textSecondary">{message}</Text> : null}
    </Column>
  );
}
