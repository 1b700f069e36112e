import type { ReactNode } from "react";
import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { Column } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { colors } from "@/theme/tokens";

interface HeadlineCardProps {
  icon: IconName;
  title: string;
  message: string;
}

export function HeadlineCard({ icon, title, message }: HeadlineCardProps): ReactNode {
  return (
    <Card hasContours>
      <IconTile icon={icon} color={colors.accent} />
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
    </Card>
  );
}
