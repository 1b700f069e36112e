import type { Category } from "./enums";

/** The colours of the app and of the server-rendered pages. */
export const PALETTE = {
  background: "#0B0F0E",
  surface: "#151B19",
  inset: "#080B0A",
  divider: "#1E2623",
  border: "#242D2A",
  controlBorder: "#33403B",
  text: "#F1F5F3",
  textSecondary: "#C5CECA",
  textMuted: "#93A09B",
  /** For icons only: its contrast is too low for text. */
  iconInactive: "#66736E",
  accent: "#4FD6A0",
  onAccent: "#07201A",
  warning: "#F0B357",
  danger: "#FF7470",
} as const;

export const GRADIENT_COLORS = ["#7BE08A", "#4FD6A0", "#35C4D8"] as const;

export const CATEGORY_COLORS: Record<Category, string> = {
  shelter: "#4FD6A0",
  sleep: "#6C9BFF",
  pack: "#FF9457",
  cook: "#C9A27A",
  water: "#5CCFF2",
  clothing: "#F58FB4",
  electronics: "#F4CE4E",
  hygiene: "#B5E3DC",
  first_aid: "#FF7470",
  food: "#B4DB5A",
  other: "#9AA8B8",
};
