export { AccountLayout as default } from "@/navigation/AccountLayout";
