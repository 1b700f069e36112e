import { previewCsv } from "@test/csvImport";
import { describeReason } from "./describeReason";
import { checkFileSize } from "./readTable";

it("accepts the size of a 5 MB file", () => {
  expect(checkFileSize(5 * 1024 * 1024)).toBeNull();
});

it("refuses a 50 MB file by its size alone", () => {
  expect(checkFileSize(50_000_000)).toEqual({ code: "fileTooLarge", limit: 5 });
});

it("accepts 5,000 data rows, not counting titles and blank rows", () => {
  expect(previewCsv(`Gear\nname,g\n${"Stake,9\n,\n".repeat(5000)}`).items).toHaveLength(5000);
});

it("refuses 5,001 data rows", () => {
  const { refusal } = previewCsv(`name,g\n${"Stake,9\n".repeat(5001)}`);

  expect(describeReason(refusal)).toBe(
    "This file has over 5,000 rows. Split it and import each part",
  );
});

it.each([
  ["an empty file", "", "emptyFile"],
  ["a header without data", "name,weight\n,\n", "emptyFile"],
  ["an xlsx file", [0x50, 0x4b, 0x03, 0x04, 0xff], "binaryFile"],
  ["text with NUL", "name,g\nTent\0,1", "binaryFile"],
  ["UTF-16", Buffer.from("\ufeffname,g\nTent,1", "utf16le"), "notUtf8"],
  ["501 columns", "a,".repeat(501), "tooManyColumns"],
  ["lists side by side", "Item,g,,Item,g\nTent,900,,Pot,80", "sideBySideLists"],
])("refuses %s", (_name, content, code) => {
  expect(previewCsv(content).refusal.code).toBe(code);
});

it.each([
  ["an unclosed quote", 'name,g\nTent,900\n"Pot,80\nMug,50', 3],
  ["a quote after a multi-line cell", 'name,g\n"Tent\n2P",900\n"Pot,80\nMug,50', 4],
  ["a quote that a later inch mark closes", 'name,g\n"Tarp,300\nStake 6",9', 2],
  ["ditto marks", 'name,category,g\nTent,Shelter,900\nStake,",9\nPole,",80', 3],
])("names the line of %s", (_name, text, lineNumber) => {
  expect(previewCsv(text).refusal).toEqual({ code: "brokenQuoting", lineNumber });
});

it("keeps inch marks in unquoted names", () => {
  expect(previewCsv('name,g\n6" stake,9\nPad 1/8",70').items).toMatchObject([
    { product: '6" stake' },
    { product: 'Pad 1/8"' },
  ]);
});

it("numbers rows as a spreadsheet does", () => {
  const { rows } = previewCsv('sep=;\nname;g\n\n"Tent\n2P";900\r\nPot;80');

  expect(rows.map((row) => row.rowNumber)).toEqual([3, 4]);
});

it("finds the semicolon in a file with more commas", () => {
  expect(previewCsv("Name;Weight, kg\nTent, green, 2P;1,25").weights).toEqual([1250]);
});
