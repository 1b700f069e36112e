import { shallowEqual } from "react-redux";
import { useAppSelector } from "@/store/hooks";
import { type KitLine, selectKitLines } from "./kitSelectors";

/** Returns a kit's lines. An edit to another kit causes no render. */
export function useKitLines(kitId: string): KitLine[] {
  return useAppSelector((state) => selectKitLines(state, kitId), shallowEqual);
}
