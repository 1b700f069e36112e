import type { ComponentProps, PropsWithChildren, ReactNode } from "react";
import { Card } from "./Card";
import { HeroFigure } from "./HeroFigure";
import { Column } from "./layout/Flex";
import { Text } from "./Text";

interface HeroCardProps extends ComponentProps<typeof HeroFigure> {
  /** Lines of text directly below the figure. */
  details?: ReactNode;
}

/** A card that starts with one large figure under its `label`. */
export function HeroCard({
  details,
  children,
  ...figureProps
}: PropsWithChildren<HeroCardProps>): ReactNode {
  return (
    <Card hasContours>
      <Column gap="xxs">
        <Text variant="eyebrow" color="accent">
          {figureProps.label}
        </Text>
        <HeroFigure {...figureProps} />
        {details}
      </Column>
      {children}
    </Card>
  );
}
