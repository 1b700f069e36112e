import type { PropsWithChildren, ReactNode } from "react";
import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { Column, Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/components/useAnnouncement";
import { type ColorName, colors } from "@/theme/tokens";

interface ShareStatusCardProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
}

/** Describes the state of a pack's public link. `children` are its actions. */
export function ShareStatusCard({
  icon,
  color,
  title,
  message,
  children,
}: PropsWithChildren<ShareStatusCardProps>): ReactNode {
  useAnnouncement(title);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} color={colors[color]} />
        <Column isFlexible>
          <Text variant="barTitle" role="heading">
            {title}
          </Text>
        </Column>
      </Row>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Card>
  );
}
