import { buildTrip } from "@tareline/core/test";
import { completeTripChanges, resolveRangeConflicts } from "./tripEdit";

const trip = buildTrip({
  trailName: "Rae Lakes Loop",
  distanceKm: 0,
  elevationGainM: 2300,
  tempMinC: 5,
  autoFilled: ["elevationGainM", "tempMinC"],
});

describe("completeTripChanges", () => {
  it("removes an edited field from autoFilled", () => {
    expect(completeTripChanges(trip, { tempMinC: 0 })).toEqual({
      tempMinC: 0,
      autoFilled: ["elevationGainM"],
    });
  });

  it("clears only the auto-filled fields when the trail changes", () => {
    expect(completeTripChanges(trip, { trailName: "JMT" })).toEqual({
      trailName: "JMT",
      elevationGainM: null,
      tempMinC: null,
      autoFilled: [],
    });
  });

  it("clears only the auto-filled temperatures when the dates change", () => {
    expect(completeTripChanges(trip, { endDate: "2027-08-01" })).toEqual({
      endDate: "2027-08-01",
      tempMinC: null,
      autoFilled: ["elevationGainM"],
    });
  });

  it("keeps the auto-filled fields when only the trail name's case changes", () => {
    const changes = completeTripChanges(trip, { trailName: "rae lakes loop" });

    expect(changes.autoFilled).toEqual(["elevationGainM", "tempMinC"]);
  });

  it("scales an auto-filled gain with the distance", () => {
    const changes = completeTripChanges({ ...trip, distanceKm: 100 }, { distanceKm: 10 });

    expect(changes.elevationGainM).toBe(230);
  });

  it("leaves the user's own gain when the distance changes", () => {
    const changes = completeTripChanges(
      { ...trip, distanceKm: 100, autoFilled: [] },
      { distanceKm: 10 },
    );

    expect(changes).toEqual({ distanceKm: 10, autoFilled: [] });
  });

  it("keeps a value that is entered together with a new trail", () => {
    expect(
      completeTripChanges(trip, { trailName: "JMT", elevationGainM: 900 }).elevationGainM,
    ).toBe(900);
  });
});

describe("resolveRangeConflicts", () => {
  const formValues = buildTrip({ startDate: "2027-07-01", endDate: "2027-07-05" });

  it("keeps another device's start date that precedes the edited end date", () => {
    const syncedTrip = buildTrip({ startDate: "2027-07-02", endDate: "2027-07-03" });

    expect(resolveRangeConflicts(syncedTrip, { endDate: "2027-07-05" }, formValues)).toEqual({
      endDate: "2027-07-05",
    });
  });

  it("replaces another device's start date that follows the edited end date", () => {
    const syncedTrip = buildTrip({ startDate: "2027-08-01", endDate: "2027-08-03" });

    expect(resolveRangeConflicts(syncedTrip, { endDate: "2027-07-05" }, formValues)).toEqual({
      startDate: "2027-07-01",
      endDate: "2027-07-05",
    });
  });
});
