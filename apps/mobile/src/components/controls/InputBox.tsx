import { type ReactNode, type Ref, useState } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { MAX_FONT_SCALE, typography } from "@/theme/typography";
import { Icon, type IconName } from "../Icon";

export interface InputBoxProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Shown at the end of the box, such as a unit or a clear button. */
  accessory?: ReactNode;
  hasError?: boolean;
  onFocusChange?(isFocused: boolean): void;
}

/** iOS makes the highlight translucent. Android paints it as given, behind near-white text. */
const SELECTION_COLOR = Platform.OS === "android" ? colors.textHighlight : colors.accent;

export function InputBox({
  icon,
  accessory,
  hasError,
  onFocusChange,
  ...props
}: InputBoxProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(nextIsFocused: boolean): void {
    setIsFocused(nextIsFocused);
    onFocusChange?.(nextIsFocused);
  }

  return (
    <View style={[inputBoxStyle, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} color={colors.textMuted} />}
      <TextInput
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={SELECTION_COLOR}
        selectionHandleColor={colors.accent}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // No line height: on iOS it misaligns the text of a single-line input.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    minHeight: 2 * sizes.field,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: "top",
  },
});

/** For controls that look like an input but open a picker. */
export const inputBoxStyle = styles.box;
