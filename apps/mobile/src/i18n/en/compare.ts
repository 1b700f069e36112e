export const compare = {
  allPacks: "All packs",
  lightest: "Lightest",
  tied: "Tied for lightest",
  margin: "{{weight}} less base weight",
  marginToNext: "{{weight}} less base weight than the next lightest",
  equalBaseWeight: "Same base weight, {{weight}}",
  nameOverflow: "{{names}} and {{count}} more",
  noWeight: "–",
  emptyPack: "Empty",
  scrollHint: "Swipe the table to see all {{count}} packs",
  sections: {
    exclusive: "Only in {{name}}",
    partial: "In some packs",
    modified: "Packed differently",
  },
  variant: "{{details}} in {{names}}",
  wornCount: "{{count}} worn",
  absentFrom: "Not in {{names}}",
  identical: "Same gear, packed the same way.",
  tooFewPacks: {
    title: "Two packs make a comparison",
    message: "Add another pack to this trip, or duplicate one and change it.",
    action: "Back to trip",
  },
  tooFewSelected: {
    title: "Choose another pack",
    message: "Pick two or more above to see them side by side.",
  },
  tooFewNonEmpty: {
    title: "No lightest pack yet",
    message: "Add gear to at least two packs to see which is lighter and what differs.",
  },
} as const;
