export { UpgradeScreen as default } from "@/billing/UpgradeScreen";
