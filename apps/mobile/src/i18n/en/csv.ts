export const csv = {
  importedPackName: "Imported list",
  reasons: {
    emptyFile: "This file has no gear in it",
    binaryFile:
      "This is a spreadsheet or another kind of file, not CSV text. Save the file as CSV UTF-8 and try again",
    notUtf8: "Save the file as CSV UTF-8 and try again",
    sideBySideLists: "This file has lists side by side. Put them under each other and try again",
    fileTooLarge: "This file is over {{limit}} MB. Split it and import each part",
    tooManyRows: "This file has over {{limit, number}} rows. Split it and import each part",
    tooManyColumns:
      "This file has over {{limit}} columns. Keep the ones about your gear and try again",
    brokenQuoting:
      "Line {{lineNumber}} has a stray quotation mark that would run rows together. Remove it and try again",

    missingNameColumn: "Which column has the item names?",
    missingWeightColumn: "Which column has the weights?",
    missingUnit:
      "Which unit are the weights in: g, kg, oz or lb? Row {{rowNumber}} says only “{{text}}”",
    ambiguousDecimalMark:
      "Is the decimal mark a point or a comma? “{{text}}” in row {{rowNumber}} can be read both ways",

    noName: "The name is empty",
    emptyWeight: "The weight is empty",
    totalsRow: "A total, not an item",
    sectionHeading: "A heading, not an item",
    repeatedHeader: "Column names, not an item",
    extraCells: "More cells than there are columns. Put quotes around values with a comma in them",
    unticked: "You left this row out",
    unreadableWeight: "Can’t read the weight “{{text}}”",
    negativeWeight: "The weight “{{text}}” is below zero",
    weightTooLarge: "The weight “{{text}}” is over 50 kg (110 lb)",
    unitlessWeight: "The weight “{{text}}” has no unit",
    unknownUnit: "Can’t read the unit “{{text}}”. Use g, kg, oz or lb",
    differentHeader: "The columns change in row {{rowNumber}}. Import this part as its own file",

    nameShortened: "The name is shortened, and kept in full in the notes",
    notesShortened: "The notes are too long, so the end is cut off",
    possibleTotal: "This may be a total. Untick it if it isn’t an item",
    unreadablePrice: "Can’t read the price “{{text}}”, so it’s left empty",
    priceOutOfRange: "The price “{{text}}” isn’t between 0 and 100,000, so it’s left empty",
    unknownCurrency: "Can’t read the currency “{{text}}”, so it’s ignored",
    unreadableQty: "Can’t read the quantity “{{text}}”, so it counts as 1",
    qtyMerged: "A quantity of {{text}} becomes one item with the whole weight",
    lineWeightDivided: "The total “{{text}}” is divided by the quantity",
    unreadableFlag: "Can’t read “{{text}}” under “{{header}}”, so it counts as no",
    weightMismatch: "“{{text}}” under “{{header}}” doesn’t match this weight, and isn’t used",
  },
} as const;
