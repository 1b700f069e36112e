export function buildTrailDetail(overrides = {}) {
  return {
    name: "Rae Lakes Loop",
    region: "California",
    country: "US",
    distanceKm: 67,
    elevationGainM: 2300,
    terrain: "trail",
    tempMinC: 5,
    tempMaxC: 21,
    isRoughEstimate: false,
    ...overrides,
  };
}
