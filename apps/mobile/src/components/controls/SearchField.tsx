import debounce from "lodash.debounce";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, sizes, spacing } from "@/theme/tokens";
import { Icon } from "../Icon";
import { InputBox } from "./InputBox";
import { Touchable } from "./Touchable";

interface SearchFieldProps {
  placeholder: string;
  initialQuery?: string;
  /** Receives the query after a pause in typing. Its identity must be stable. */
  onSearch(query: string): void;
  autoFocus?: boolean;
}

const SEARCH_DEBOUNCE_MS = 150;

/** Holds its own text, so that a keystroke renders the field and not the results. */
export function SearchField({
  placeholder,
  initialQuery = "",
  onSearch,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialQuery);
  const scheduleSearch = useMemo(() => debounce(onSearch, SEARCH_DEBOUNCE_MS), [onSearch]);
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  function changeText(nextText: string): void {
    setText(nextText);
    scheduleSearch(nextText.trim());
  }

  const clearButton = (
    <Touchable
      aria-label={t("common.clearSearch")}
      onPress={() => changeText("")}
      style={styles.clearButton}
    >
      <Icon name="close-circle" color={colors.textMuted} />
    </Touchable>
  );

  return (
    <View style={styles.field}>
      <InputBox
        role="searchbox"
        aria-label={placeholder}
        icon="magnify"
        placeholder={placeholder}
        value={text}
        onChangeText={changeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        accessory={text !== "" && clearButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  clearButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginRight: -spacing.md,
  },
});
