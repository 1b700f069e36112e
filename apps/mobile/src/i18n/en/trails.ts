export const trails = {
  dailyDistanceWarning:
    "That’s {{distance}} a day. Hiking only a section? Edit the trip and enter that section’s distance and gain.",
} as const;
