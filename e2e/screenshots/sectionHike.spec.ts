import { grantEntitlement } from "@api/src/services/entitlements";
import { pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { buildSampleTrip } from "../support/sampleTrip";
import { captureScreen } from "../support/screenshots";

test("lookup for a section", async ({ page, account }) => {
  const { trip, records } = buildSampleTrip({ trailName: "PCT", distanceKm: 50 });
  await account.pushRecords(...records);
  await account.openApp(page, `/trips/${trip.id}`);
  await pressButton(page, "Look up trail");
  await captureScreen(page, "trail-section", "Your distance is a section");
});

test("pack of a trip with an excessive distance", async ({ page, server, account }) => {
  const { pack, records } = buildSampleTrip({ distanceKm: 4265 });
  await grantEntitlement(server.db, account.user.email);
  await account.pushRecords(...records);
  await account.openApp(page, `/packs/${pack.id}`);
  await captureScreen(page, "pack-excessive-distance", "Check the distance");
});
