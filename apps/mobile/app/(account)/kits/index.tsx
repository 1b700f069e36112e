export { KitsScreen as default } from "@/kits/KitsScreen";
