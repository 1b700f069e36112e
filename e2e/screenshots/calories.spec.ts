import { grantEntitlement } from "@api/src/services/entitlements";
import { buildEdit, buildHikerProfile } from "@tareline/core/test";
import { chooseOption, fillFields, pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { buildSampleTrip } from "../support/sampleTrip";
import { captureScreen, LONGEST_NAME } from "../support/screenshots";

test("profiles", async ({ page, account }) => {
  await account.openApp(page, "/settings");
  await chooseOption(page, "Imperial");
  await pressButton(page, "Hiker profiles");
  await captureScreen(page, "profiles-empty", "No profiles yet");
  await pressButton(page, "New profile");
  await pressButton(page, "Save");
  await captureScreen(page, "profile-form-errors", "Enter a name");
  await fillFields(page, {
    Name: LONGEST_NAME,
    "Height (ft)": "5",
    "Height (in)": "7",
    Weight: "140",
    Age: "34",
  });
  await chooseOption(page, "Female");
  await captureScreen(page, "profile-form", "Body type");
  await pressButton(page, "Save");
  await captureScreen(page, "profiles", "5 ft 7 in");
});

test("calories without inputs", async ({ page, account, server }) => {
  const { pack, records } = buildSampleTrip();
  await account.pushRecords(
    ...records,
    buildHikerProfile(),
    buildHikerProfile({ name: LONGEST_NAME }),
  );
  await account.openApp(page, `/packs/${pack.id}`);
  await captureScreen(page, "pack-calories-locked", "Calories");
  await pressButton(page, /^Calories/);
  await captureScreen(page, "calories-locked", "Unlock with Pro");
  await grantEntitlement(server.db, account.user.email);
  await page.reload();
  await captureScreen(page, "calories-incomplete", "Add distance and a profile");
  await pressButton(page, /^Choose a profile/);
  await captureScreen(page, "profile-menu", "New profile");
  await chooseOption(page, /^Four-season/);
  await pressButton(page, /^Add distance/);
  await fillFields(page, { Distance: "4265" });
  await pressButton(page, "Save");
  await captureScreen(page, "calories-assumptions", "assumed flat");
});

test("calorie estimate", async ({ page, account, server }) => {
  const profile = buildHikerProfile({ bodyType: "lean" });
  const trail = { distanceKm: 60, elevationGainM: 2400, terrain: "rough" };
  const { pack, records } = buildSampleTrip({ ...trail, tempMinC: -4, tempMaxC: 6 });
  await account.pushRecords(...records, profile);
  await account.pushRecords(buildEdit(pack, { profileId: profile.id }));
  await grantEntitlement(server.db, account.user.email);
  await account.openApp(page, `/packs/${pack.id}`);
  await page.getByRole("button", { name: "Profile" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "pack-calories", "kcal/day");
  await pressButton(page, /^Calories/);
  await captureScreen(page, "calories", "Whole trip");
});
