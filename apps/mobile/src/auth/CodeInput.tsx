import { SIGN_IN_CODE_LENGTH } from "@tareline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { Row } from "@/components/layout/Flex";
import { Text } from "@/components/Text";
import { colors, radii, sizes } from "@/theme/tokens";

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

/** Draws one box per digit beneath a single transparent input, so that paste and autofill work. */
export function CodeInput({
  code,
  onChange,
}: {
  code: string;
  onChange(code: string): void;
}): ReactNode {
  const { t } = useTranslation();

  function handleTextChange(text: string): void {
    const digits = text.replace(/\D/g, "");
    // Paste and autofill append to the digits already entered. A whole code replaces them.
    const isWholeCodeAppended = digits.length === code.length + SIGN_IN_CODE_LENGTH;
    onChange(
      isWholeCodeAppended ? digits.slice(code.length) : digits.slice(0, SIGN_IN_CODE_LENGTH),
    );
  }

  return (
    <View>
      <Row aria-hidden>
        {DIGIT_INDEXES.map((index) => (
          <View key={index} style={[styles.box, index === code.length && styles.activeBox]}>
            <Text variant="heading">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t("auth.code.label")}
        value={code}
        onChangeText={handleTextChange}
        inputMode="numeric"
        // On Android, "one-time-code" means a code sent by SMS.
        autoComplete={Platform.OS === "android" ? "email-otp" : "one-time-code"}
        keyboardAppearance="dark"
        // `caretHidden` would also disable the paste menu.
        selectionColor={colors.transparent}
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: sizes.listRow,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.accent },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: colors.transparent, opacity: 0.02 },
});
