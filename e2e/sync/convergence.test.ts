import { buildGearItem } from "@tareline/core/test";
import fc from "fast-check";
import { expect, vi } from "vitest";
import { interruptPush, PUSH_FAULTS, syncDevices } from "./device";
import { it, startDevices } from "./fixtures";

const HOUR_MS = 3_600_000;
const CLOCK_ERRORS_MS = [0, 5 * HOUR_MS, -7 * HOUR_MS];

const items = [buildGearItem(), buildGearItem(), buildGearItem()];

const OPERATIONS = {
  edit: (_device, writeItem) => writeItem({ deleted: false }),
  delete: (_device, writeItem) => writeItem({ deleted: true }),
  restart: (device) => device.restartApp(),
  sync: (device) => device.syncRecords(),
  syncWithLostResponse: (device) => device.syncRecords(PUSH_FAULTS.lostResponse),
  syncWithServerError: (device) => device.syncRecords(PUSH_FAULTS.serverError),
  editDuringPush: (device, writeItem) =>
    device.syncRecords(interruptPush(() => writeItem({ deleted: false }))),
};

const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS)),
    deviceIndex: fc.nat(CLOCK_ERRORS_MS.length - 1),
    itemIndex: fc.nat(items.length - 1),
  }),
  { minLength: 30, maxLength: 30 },
);

/** Runs `steps` one second apart, and returns the last write to each item by id. */
async function runSteps(devices, steps) {
  const lastWrites = {};
  for (const [stepIndex, { operation, deviceIndex, itemIndex }] of steps.entries()) {
    const device = devices[deviceIndex];
    const item = items[itemIndex];
    vi.setSystemTime(Date.now() + 1000);
    await OPERATIONS[operation](device, ({ deleted }) => {
      lastWrites[item.id] = { product: `Step ${stepIndex}`, deleted };
      device.saveRecords({ ...item, ...lastWrites[item.id] });
    });
  }
  return lastWrites;
}

it("three devices converge on the newest write to each record", async ({ server }) => {
  vi.setSystemTime(Date.now());

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const devices = await startDevices(server, [], CLOCK_ERRORS_MS);
    const expectedItems = await runSteps(devices, steps);

    await syncDevices(...devices);

    for (const device of devices) {
      expect(Object.fromEntries(device.getState().localCopy.records.gearItem)).toMatchObject(
        expectedItems,
      );
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 30, endOnFailure: true });
});
