import { z } from "zod";

/** Fits a brand and a product name of maximum length. */
const MAX_SEARCH_TEXT_LENGTH = 200;

export const searchTextSchema = z.string().trim().max(MAX_SEARCH_TEXT_LENGTH);
