export const share = {
  title: "Share pack",
  link: {
    title: "Public link is on",
    loadingTitle: "Getting your link",
    loading: "Syncing your latest changes…",
    message:
      "Anyone with the link can see this pack’s gear and weights. Your email, notes, prices and trip dates stay private.",
    share: "Share link",
    copy: "Copy link",
    copied: "Copied",
    open: "Open",
  },
  stop: {
    action: "Stop sharing",
    title: "Stop sharing this pack?",
    message: "The link will stop working for everyone. Sharing again creates a different link.",
    failed:
      "Couldn’t stop sharing, so the link may still work. Check your connection and try again.",
  },
  noLink: {
    revoked: {
      title: "Sharing stopped",
      message: "This pack is private again, and the old link no longer works.",
      action: "Create a new link",
    },
    offline: {
      title: "Sharing needs a connection",
      message: "Try again when you’re back online. The summary card works offline.",
      action: "Try again",
    },
    overLimit: {
      title: "This pack is only on this phone",
      message:
        "It’s over the free plan’s limit, so it can’t have a link yet. Upgrade or delete another pack, then share it.",
      action: "Upgrade",
    },
    notSynced: {
      title: "This pack hasn’t synced",
      message: "It can have a link once it’s in your account. Sync shows what needs attention.",
      action: "Open Sync",
    },
    failed: {
      title: "Couldn’t get the link",
      message: "Something went wrong on our side. Try again in a moment.",
      action: "Try again",
    },
  },
  card: {
    description: "An image sized for stories",
    fileName: "tareline-summary.png",
    save: "Save to photos",
    saved: "Saved to your photos",
    failed: "Couldn’t export the image. Try again.",
    empty: "Add gear to this pack, and its weights will appear on a card you can share.",
    permission: {
      title: "Allow access to your photos",
      message:
        "Tareline isn’t allowed to add photos, so the card wasn’t saved. Allow it in your phone’s settings, or use Share instead.",
      action: "Open settings",
    },
  },
} as const;
