import { useCallback, useState } from "react";

export interface Selection {
  selectedIds: string[];
  /** Has a stable identity, so that a memoized row can take it as a prop. */
  toggleId(id: string): void;
  clearSelection(): void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const toggleId = useCallback((id: string) => {
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }, []);
  return { selectedIds, toggleId, clearSelection: () => setSelectedIds([]) };
}
