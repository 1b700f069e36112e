export const trails = {
  lookUp: "Look up trail",
  chooseTrail: "Choose a trail to look up",
  enterDetails: "Enter details",
  notFound: "Trail not found — enter details yourself",
  offline: "Trail lookup needs a connection. Try again when you’re back online.",
  temperatureCaption: "Typical for these dates. Nights and passes can be colder.",
  dailyDistanceWarning:
    "That’s {{distance}} a day. Hiking only a section? Edit the trip and enter that section’s distance and gain.",
  result: {
    title: "Matched {{name}}",
    nothingFilled: "Nothing changed: a lookup fills only empty fields.",
    unknownFields: "Not known for this trail: {{fields}}.",
    scaledGain: "Your distance is a section, so the gain is its share of the whole trail’s.",
    temperatureConflict:
      "One temperature was left empty, because it would have put the low above the high.",
    roughEstimate: "This trail’s figures are rough estimates. Check them against a guide or map.",
  },
  suggestions: {
    placeholder: "Search, or type any name",
    loading: "Searching trails…",
    noMatches: "No matching trails. You can still use this name.",
    unavailable: "Can’t load suggestions. You can still use this name.",
  },
} as const;
