import { useLocalSearchParams } from "expo-router";
import debounce from "lodash.debounce";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { TextField } from "@/components/forms/TextField";
import { Column } from "@/components/layout/Flex";
import { playSelectionHaptic } from "@/lib/haptics";
import type { TripFormState } from "@/trips/form/tripSchema";
import { TrailSuggestions } from "./TrailSuggestions";

const SUGGESTION_DEBOUNCE_MS = 200;
const MIN_SEARCH_LENGTH = 2;

/** The trip form's trail name, with suggestions. The route parameter `focus=trailName` focuses it. */
export function TrailNameField({ form }: { form: TripFormState }): ReactNode {
  const { t } = useTranslation();
  const hasAutoFocus = useLocalSearchParams<{ focus?: string }>().focus === "trailName";
  const trailName = useWatch({ control: form.control, name: "trailName" });
  // A saved or chosen name needs no suggestions, unless the user opened the form to correct it.
  const [acceptedName, setAcceptedName] = useState(hasAutoFocus ? "" : trailName);
  const [searchText, setSearchText] = useState("");
  const scheduleSearch = useMemo(() => debounce(setSearchText, SUGGESTION_DEBOUNCE_MS), []);

  useEffect(() => {
    scheduleSearch(trailName.trim());
    return scheduleSearch.cancel;
  }, [scheduleSearch, trailName]);

  function acceptSuggestion(name: string): void {
    playSelectionHaptic();
    setAcceptedName(name);
    form.setValue("trailName", name, { shouldDirty: true });
    Keyboard.dismiss();
  }

  return (
    <Column gap="xs">
      <TextField
        form={form}
        name="trailName"
        nextName="distanceKm"
        label={t("trips.fields.trailName")}
        icon="map-search-outline"
        placeholder={t("trails.suggestions.placeholder")}
        autoFocus={hasAutoFocus}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {trailName !== acceptedName && searchText.length >= MIN_SEARCH_LENGTH && (
        <TrailSuggestions searchText={searchText} onSelect={acceptSuggestion} />
      )}
    </Column>
  );
}
