/** Why a whole file cannot be imported. */
export type Refusal =
  | { code: "unreadableFile" | "emptyFile" | "binaryFile" | "notUtf8" | "sideBySideLists" }
  | { code: "fileTooLarge" | "tooManyRows" | "tooManyColumns"; limit: number }
  | { code: "brokenQuoting"; lineNumber: number };

/** What the user must settle, through `ImportOptions`, before any row can be previewed. */
export type Question =
  | { code: "missingNameColumn" | "missingWeightColumn" }
  | { code: "missingUnit" | "ambiguousDecimalMark"; rowNumber: number; text: string };

export type SkipReason =
  | {
      code:
        | "noName"
        | "emptyWeight"
        | "totalsRow"
        | "sectionHeading"
        | "repeatedHeader"
        | "extraCells"
        | "unchecked";
    }
  | {
      code:
        | "unreadableWeight"
        | "negativeWeight"
        | "weightTooLarge"
        | "unitlessWeight"
        | "unknownUnit";
      text: string;
    }
  | { code: "differentHeader"; rowNumber: number };

/** How an imported row differs from the file, or what in it the user should check. */
export type Adjustment =
  | { code: "nameShortened" | "notesShortened" | "possibleTotal" }
  | {
      code:
        | "unreadablePrice"
        | "priceOutOfRange"
        | "unknownCurrency"
        | "unreadableQty"
        | "qtyMerged"
        | "lineWeightDivided";
      text: string;
    }
  | { code: "unreadableFlag" | "weightMismatch"; text: string; header: string };

export type Reason = Refusal | Question | SkipReason | Adjustment;
