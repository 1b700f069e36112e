export { SyncScreen as default } from "@/sync/SyncScreen";
