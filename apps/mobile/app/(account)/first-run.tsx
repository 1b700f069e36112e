export { FirstRunScreen as default } from "@/settings/FirstRunScreen";
