import { type Category, groupByCategory } from "@tareline/core";
import { useAppSelector } from "@/store/hooks";
import { selectPackLines } from "../packSelectors";

export const CHECKLIST_FILTERS = ["all", "unpacked", "packed"] as const;
export type ChecklistFilter = (typeof CHECKLIST_FILTERS)[number];

type ChecklistEntry = { type: "header"; id: Category } | { type: "line"; id: string };

/** Entries hold only ids, so a tick renders the list only if `filter` then excludes its line. */
export function useChecklistEntries(packId: string, filter: ChecklistFilter): ChecklistEntry[] {
  return useAppSelector((state) => {
    const lines = selectPackLines(state, packId).filter(
      (line) => filter === "all" || line.packItem.packed === (filter === "packed"),
    );
    return groupByCategory(lines).flatMap<ChecklistEntry>(({ category, items }) => [
      { type: "header", id: category },
      ...items.map<ChecklistEntry>(({ id }) => ({ type: "line", id })),
    ]);
  }, haveEqualIds);
}

function haveEqualIds(left: ChecklistEntry[], right: ChecklistEntry[]): boolean {
  return left.length === right.length && left.every(({ id }, index) => id === right[index]?.id);
}
