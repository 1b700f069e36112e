export const kits = {
  newKit: "New kit",
  create: "Create kit",
  defaultName: "Kit {{number}}",
  manage: "Manage kits",
  totalWeight: "Total weight",
  cardTotal: "total",
  quantityLabel: "quantity of {{name}}",
  removeLine: "Remove from kit",
  kitCount_one: "{{count}} kit",
  kitCount_other: "{{count, number}} kits",
  freeKitsUsed: "{{count}} of {{limit}} free kit used",
  empty: {
    title: "No kits yet",
    message:
      "Bundle gear that travels together, like your cook set, and add it to any pack at once.",
  },
  emptyKit: {
    title: "This kit is empty",
    message: "Choose its gear from your closet, then set how many of each.",
  },
  picker: {
    source: "Add from",
    overlap: "{{count}} already in this pack",
    confirm_one: "Add {{count}} kit",
    confirm_other: "Add {{count}} kits",
    confirmWithItems: "Add {{kits}}, {{items}}",
  },
  insertion: {
    added_one: "Added {{count}} item.",
    added_other: "Added {{count, number}} items.",
    raised_one: "Raised {{count}} quantity.",
    raised_other: "Raised {{count, number}} quantities.",
    clamped_one: "{{count}} item is at the limit of {{max}}.",
    clamped_other: "{{count, number}} items are at the limit of {{max}}.",
  },
  delete: {
    action: "Delete kit",
    title: "Delete “{{name}}”?",
    message: "The gear stays in your closet, and in the packs you added this kit to.",
  },
} as const;
