export const profiles = {
  title: "Hiker profiles",
  newProfile: "New profile",
  editProfile: "Edit profile",
  empty: {
    title: "No profiles yet",
    message: "Add yourself and the people you hike with, so calorie estimates fit each of you.",
  },
  menu: { action: "Profile", title: "Who carries this pack?", none: "No profile" },
  ageInYears: "{{age}} years",
  feetAndInches: "{{feet}} ft {{inches}} in",
  fields: { height: "Height", weight: "Weight", age: "Age", sex: "Sex", bodyType: "Body type" },
  units: { feet: "ft", inches: "in", years: "years" },
  sexes: { female: "Female", male: "Male" },
  bodyTypes: { lean: "Lean", average: "Average", heavy: "Heavy" },
  privacyNote: "Used only for calorie estimates, and never shown on a shared list.",
  errors: {
    height: "Enter feet and inches, from {{min}} to {{max}}",
    age: "Enter a whole number from {{min}} to {{max}}",
    sex: "Choose one for the calorie formula",
  },
  delete: {
    action: "Delete profile",
    title: "Delete “{{name}}”?",
    message_zero: "The profile will be deleted from all your devices.",
    message_one: "{{count}} pack uses this profile, and will need another for calories.",
    message_other: "{{count}} packs use this profile, and will need another for calories.",
  },
} as const;
