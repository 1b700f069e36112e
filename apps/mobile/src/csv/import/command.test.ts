import { spawnSync } from "node:child_process";
import { resolve } from "node:path";
import { FIXTURE_DIRECTORY } from "@test/csvImport";

const ROOT_DIRECTORY = resolve(__dirname, "../../../../..");

function runCommand(...commandArguments) {
  const npmArguments = ["--prefix", ROOT_DIRECTORY, "run", "-s", "import:preview", "--"];
  return spawnSync("npm", [...npmArguments, ...commandArguments], {
    cwd: FIXTURE_DIRECTORY,
    encoding: "utf8",
  });
}

it("prints the preview of a file relative to the caller's directory", () => {
  expect(JSON.parse(runCommand("no-unit.csv", "--unit", "oz").stdout)).toMatchObject({
    items: [{ product: "tent" }, { product: '6" stake' }, { product: "sleeping bag" }],
    skippedRows: [],
    totals: { totalGrams: 1502.524, wornGrams: 0, consumableGrams: 0, baseGrams: 1502.524 },
  });
});

it.each([
  ["no-unit.csv", "Which unit"],
  ["broken-quoting.csv", "Line 3"],
])("prints the app's message for %s and exits 1", (fileName, message) => {
  expect(runCommand(fileName)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
});
