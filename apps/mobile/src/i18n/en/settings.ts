export const settings = {
  units: "Units",
  unitSystems: { metric: "Metric", imperial: "Imperial" },
  unitSymbols: { metric: "kg", imperial: "lb" },
  unitDescriptions: { metric: "Grams, kilometres, °C", imperial: "Ounces, miles, °F" },
  firstRun: {
    title: "Choose your units",
    message: "You can switch at any time, and every figure follows.",
    submit: "Continue",
  },
  profiles: "Hiker profiles",
  about: "About Tareline",
  signOut: {
    action: "Sign out",
    title_one: "{{count}} change hasn’t synced",
    title_other: "{{count, number}} changes haven’t synced",
    message:
      "Unsynced changes stay on this phone, and sync the next time you sign in here. Your other devices won’t have them until then.",
  },
  deleteAccount: {
    action: "Delete account",
    title: "Delete your account?",
    message:
      "Your gear, trips, packs and public links will be deleted from Tareline for good. This can’t be undone. A subscription must be cancelled in the store.",
    confirm: "Delete everything",
  },
} as const;
