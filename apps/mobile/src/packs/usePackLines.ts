import { shallowEqual } from "react-redux";
import { useAppSelector } from "@/store/hooks";
import { type PackLine, selectPackLines } from "./packSelectors";

/** Returns a pack's lines. An edit to another pack causes no render. */
export function usePackLines(packId: string): PackLine[] {
  return useAppSelector((state) => selectPackLines(state, packId), shallowEqual);
}
