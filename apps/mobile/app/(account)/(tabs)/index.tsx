export { ClosetScreen as default } from "@/gear/ClosetScreen";
