import type { ReactNode } from "react";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { colors } from "@/theme/tokens";

interface BenefitRowProps {
  icon: IconName;
  title: string;
  message: string;
}

export function BenefitRow({ icon, title, message }: BenefitRowProps): ReactNode {
  return (
    <ListRow
      accessible
      leading={<IconTile icon={icon} color={colors.accent} />}
      title={title}
      subtitle={message}
      subtitleLineCount={0}
      hasDivider={false}
    />
  );
}
