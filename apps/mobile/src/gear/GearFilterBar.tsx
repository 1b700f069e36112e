import { CATEGORIES } from "@tareline/core";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/controls/Chip";
import { ChipBar } from "@/components/controls/ChipBar";
import { SearchField } from "@/components/controls/SearchField";
import type { GearFilter } from "./gearFilter";

interface GearFilterBarProps {
  filter: GearFilter;
  onChange(changes: Partial<GearFilter>): void;
}

export function GearFilterBar({ filter, onChange }: GearFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const changeQuery = useCallback((query: string) => onChange({ query }), [onChange]);

  return (
    <>
      <SearchField
        placeholder={t("gear.search")}
        initialQuery={filter.query}
        onSearch={changeQuery}
      />
      <ChipBar>
        <Chip
          label={t("gear.owned")}
          isSelected={!filter.isWishlist}
          onPress={() => onChange({ isWishlist: false })}
        />
        <Chip
          label={t("gear.wishlist")}
          isSelected={filter.isWishlist}
          onPress={() => onChange({ isWishlist: true })}
        />
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={t(`common.categories.${category}`)}
            isSelected={filter.category === category}
            onPress={() => onChange({ category: filter.category === category ? null : category })}
          />
        ))}
      </ChipBar>
    </>
  );
}
