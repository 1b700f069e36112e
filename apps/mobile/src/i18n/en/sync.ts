export const sync = {
  title: "Sync",
  offlineBanner: "Offline — changes will sync",
  storageBanner: "Can’t save on this phone — free up some space",
  onlyOnThisPhone: "Only on this phone",
  upToDate: "Up to date",
  offline: "Offline",
  waitingCount: "{{count, number}} waiting",
  rejectedCount_one: "{{count}} needs attention",
  rejectedCount_other: "{{count}} need attention",
  status: "Status",
  lastSync: "Last sync",
  lastSyncTime: "{{time, datetime(dateStyle: medium; timeStyle: short)}}",
  never: "Not yet",
  waitingChanges: "Waiting changes",
  explanation:
    "Everything you change is saved on this phone first, and sent to your other devices when there’s a connection.",
  syncNow: "Sync now",
  rejections: {
    title: "Not synced",
    invalid: "Something in it isn’t valid. Open it and save it again.",
    missing_parent: "It belongs to something that is no longer in your account.",
    limit_reached: "It’s over the free plan’s limit. Upgrade or delete another, and it will sync.",
    fix: "Open",
    upgrade: "Upgrade",
    discardTitle: "Discard “{{name}}”?",
    discardMessage:
      "The version on this phone will be removed. If it synced before, that version comes back.",
  },
  firstPull: {
    title: "Can’t load your account",
    message: "This phone needs a connection once to fetch your gear and trips.",
  },
} as const;
