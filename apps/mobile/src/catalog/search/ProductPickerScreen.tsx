import { formatWeight } from "@tareline/core";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "@/components/controls/SearchField";
import { CategoryTile } from "@/components/IconTile";
import { SheetScreen } from "@/components/layout/SheetScreen";
import { ListRow } from "@/components/lists/ListRow";
import { StateMessage } from "@/components/StateMessage";
import { Tag } from "@/components/Tag";
import { useAppSelector } from "@/store/hooks";
import { selectUnitSystem } from "@/store/unitSystem";
import { submitProductSelection } from "./productPicker";
import { SearchResultList } from "./SearchResultList";
import { useProductSearch } from "./useProductSearch";

export function ProductPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const { initialQuery = "" } = useLocalSearchParams<{ initialQuery?: string }>();
  const [query, setQuery] = useState(initialQuery);

  return (
    <SheetScreen title={t("catalog.picker.title")} subtitle={t("catalog.picker.subtitle")}>
      <SearchField
        placeholder={t("catalog.search")}
        initialQuery={initialQuery}
        onSearch={setQuery}
        autoFocus
      />
      {query === "" ? (
        <StateMessage
          icon="text-search"
          title={t("catalog.picker.promptTitle")}
          message={t("catalog.picker.promptMessage")}
        />
      ) : (
        <PickerResults query={query} />
      )}
    </SheetScreen>
  );
}

function PickerResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const search = useProductSearch(query, "verified");

  return (
    <SearchResultList
      search={search}
      offlineTitle={t("catalog.offline.pickerTitle")}
      renderProduct={(product) => (
        <ListRow
          leading={<CategoryTile category={product.category} />}
          title={product.product}
          subtitle={product.brand}
          tag={product.verified && <Tag label={t("catalog.verified")} />}
          value={formatWeight(product.weightGrams, unitSystem)}
          onPress={() => submitProductSelection(product)}
        />
      )}
    />
  );
}
