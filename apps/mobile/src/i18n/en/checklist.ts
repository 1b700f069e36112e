export const checklist = {
  progress: "{{packedCount}}/{{lineCount}} packed",
  progressSuffix: "/{{lineCount}} packed",
  progressLabel: "{{packedCount}} of {{lineCount}} packed",
  filters: { all: "All", unpacked: "To pack", packed: "Packed" },
  reset: "Reset",
  resetResult_one: "Cleared {{count}} tick",
  resetResult_other: "Cleared {{count, number}} ticks",
  turnOff: "Turn off checklist",
  turnOffHint: "Hides this pack’s progress. Your ticks are kept.",
  complete: "All packed. Have a good trip!",
  finish: "Finish packing",
  empty: {
    all: { title: "Nothing to tick off", message: "Add gear to this pack, and it shows up here." },
    unpacked: { title: "Nothing left to pack", message: "Every item on this list is ticked." },
    packed: { title: "No ticks yet", message: "Tick each item as it goes into your pack." },
  },
} as const;
