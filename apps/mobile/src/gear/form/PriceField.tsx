import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { TextField } from "@/components/forms/TextField";
import { useDialogs } from "@/components/overlays/useDialogs";
import { Tag } from "@/components/Tag";
import { sizes } from "@/theme/tokens";
import { getDefaultCurrency } from "../defaultCurrency";
import type { GearItemFormState } from "./gearItemSchema";

const COMMON_CURRENCIES = [
  "USD",
  "EUR",
  "GBP",
  "CAD",
  "AUD",
  "NZD",
  "CHF",
  "SEK",
  "NOK",
  "DKK",
  "PLN",
  "CZK",
  "JPY",
  "CNY",
];

export function PriceField({ form }: { form: GearItemFormState }): ReactNode {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const { field: priceField } = useController({ control: form.control, name: "priceCents" });
  const { field: currencyField } = useController({ control: form.control, name: "currency" });
  const currency = currencyField.value ?? getDefaultCurrency();

  /** An item has no currency until it has a price; then it takes the one that the field shows. */
  function changePrice(text: string): void {
    priceField.onChange(text);
    currencyField.onChange(currency);
  }

  function showCurrencyMenu(): void {
    const currencies = new Set([currency, getDefaultCurrency(), ...COMMON_CURRENCIES]);
    showMenu({
      title: t("gear.fields.currency"),
      items: [...currencies].map((code) => ({
        title: code,
        isSelected: code === currency,
        onPress: () => currencyField.onChange(code),
      })),
    });
  }

  return (
    <TextField
      form={form}
      name="priceCents"
      label={t("gear.fields.price")}
      inputMode="decimal"
      onChangeText={changePrice}
      accessory={
        <Touchable
          aria-label={`${t("gear.fields.currency")}, ${currency}`}
          onPress={showCurrencyMenu}
          style={styles.currencyButton}
        >
          <Tag label={currency} color="textSecondary" />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  currencyButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
