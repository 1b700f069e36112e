import type { Category } from "@tareline/core";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "@/store/hooks";
import { selectPackLines } from "../packSelectors";

interface ChecklistProgress {
  packedCount: number;
  lineCount: number;
  isComplete: boolean;
}

/** Counts the lines of a pack, or of one `category` in it. A line counts once, whatever its `qty`. */
export function useChecklistProgress(packId: string, category?: Category): ChecklistProgress {
  return useAppSelector((state) => {
    const lines = selectPackLines(state, packId).filter(
      (line) => category === undefined || line.category === category,
    );
    const lineCount = lines.length;
    const packedCount = lines.filter((line) => line.packItem.packed).length;
    return { packedCount, lineCount, isComplete: lineCount > 0 && packedCount === lineCount };
  }, shallowEqual);
}
