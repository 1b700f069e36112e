import { buildTrip } from "@tareline/core/test";
import { pressButton, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

describe("the trip calendar", () => {
  it("tells a screen reader which days are selected", async () => {
    const trip = buildTrip({ startDate: "2027-07-01", endDate: "2027-07-03" });
    await renderApp({ records: [trip], path: `/trips/${trip.id}/edit` });

    await pressButton(/^Dates/);

    expect(screen.getAllByRole("button", { name: /July 2027 Selected$/ })).toHaveLength(3);
  });
});
