import type { ReactNode } from "react";
import { Icon, type IconName } from "@/components/Icon";
import { Row } from "@/components/layout/Flex";
import { ListRow, type ListRowProps } from "@/components/lists/ListRow";
import { useDialogs } from "@/components/overlays/useDialogs";
import { Text } from "@/components/Text";
import { colors, sizes } from "@/theme/tokens";

interface SelectRowProps<Value>
  extends Pick<ListRowProps, "title" | "subtitle" | "leading" | "hasDivider"> {
  options: readonly { value: Value; title: string; subtitle?: string; icon?: IconName }[];
  selectedValue: Value;
  onChange(value: Value): void;
}

/** A row that shows its selected option, and opens a menu of all options. */
export function SelectRow<Value>({
  options,
  selectedValue,
  onChange,
  ...rowProps
}: SelectRowProps<Value>): ReactNode {
  const { showMenu } = useDialogs();
  const selectedOption = options.find((option) => option.value === selectedValue);

  function showOptions(): void {
    showMenu({
      title: rowProps.title,
      items: options.map(({ value, ...option }) => ({
        ...option,
        isSelected: value === selectedValue,
        onPress: () => onChange(value),
      })),
    });
  }

  return (
    <ListRow subtitleLineCount={2} onPress={showOptions} {...rowProps}>
      <Row gap="xs">
        <Text variant="label" color={selectedValue ? "accent" : "textMuted"}>
          {selectedOption?.title}
        </Text>
        <Icon name="unfold-more-horizontal" color={colors.textMuted} size={sizes.smallIcon} />
      </Row>
    </ListRow>
  );
}
