import type { ProductType } from "@/gear/productKeywords";
import {
  batteryCapacityRule,
  brightnessRule,
  fullVolumeRule,
  optionalVolumeRule,
  outputPowerRule,
  personCapacityRule,
  rValueRule,
  temperatureRule,
  volumeRule,
} from "./specRules";
import type { Rule } from "./types";
import {
  createManualRule,
  createVariantRule,
  differentModelRule,
  fitRule,
  frameRule,
  sizeRule,
} from "./variantRules";
import {
  bundleRule,
  burnerRule,
  ownedQuantityRule,
  pairRule,
  stakeCountRule,
  tentPolesRule,
  tentWeightRule,
  weightBasisRule,
} from "./weightRules";

const manualSizeRule = createManualRule("size");
const manualWarmthRule = createManualRule("warmth");
const manualPurposeRule = createManualRule("purpose");
const winterTentRule = createVariantRule(
  /(?:4|four).season|winter|hilleberg|msr access|kunai|firstlight/i,
);

const COMMON_RULES = [ownedQuantityRule, bundleRule, weightBasisRule, differentModelRule];

/** First aid, food and supplies such as fuel are absent: less of them is not a lighter version. */
const TYPE_RULES = {
  tent: [personCapacityRule, tentWeightRule, tentPolesRule, winterTentRule],
  floorless_shelter: [manualSizeRule],
  tarp: [manualSizeRule],
  bivy: [manualPurposeRule, createVariantRule(/\b(?:bug|mesh|net)\b/i)],
  hammock: [manualPurposeRule, createVariantRule(/\b(?:net|zip|jungle|circadian)/i, /double/i)],
  groundsheet: [manualSizeRule],
  tent_stake: [stakeCountRule, createVariantRule(/\b(?:snow(?! peak)|sand)\b/i)],

  quilt: [temperatureRule, sizeRule],
  underquilt: [temperatureRule, sizeRule],
  sleeping_bag: [temperatureRule, sizeRule, fitRule],
  sleeping_pad: [rValueRule, sizeRule, fitRule],
  foam_pad: [rValueRule, sizeRule, createVariantRule(/1\/8|thinlight/i)],
  pillow: [sizeRule],
  pad_pump: [createManualRule("weightBasis")],

  backpack: [volumeRule, frameRule, fitRule],
  daypack: [volumeRule, fitRule],
  dry_bag: [volumeRule],
  pack_cover: [manualSizeRule],
  pack_liner: [optionalVolumeRule],

  stove: [burnerRule],
  stove_alcohol: [],
  stove_liquid_fuel: [],
  stove_solid_fuel: [createVariantRule(/wood/i)],
  stove_system: [volumeRule],
  pot: [volumeRule],
  mug: [volumeRule],
  cold_soak_jar: [volumeRule],
  utensil: [createVariantRule(/\bfork/i, /chopstick/i, /\bset\b/i)],
  lighter: [],
  bear_canister: [fullVolumeRule],
  food_bag: [volumeRule, createVariantRule(/ursack|bear.(?:proof|resistant)/i)],

  water_filter: [optionalVolumeRule, createVariantRule(/\bstraw|lifestraw.*(?:personal|solo)/i)],
  gravity_filter: [volumeRule],
  water_purifier: [manualPurposeRule, createVariantRule(/\buv\b|steripen/i)],
  water_bottle: [volumeRule, createVariantRule(/insulated|vacuum|thermos/i)],
  soft_bottle: [volumeRule],
  hydration_bladder: [volumeRule],

  rain_jacket: [fitRule],
  rain_pants: [fitRule],
  poncho: [createVariantRule(/tarp/i)],
  wind_jacket: [fitRule],
  insulated_jacket: [manualWarmthRule, fitRule],
  fleece: [manualWarmthRule, fitRule],
  sun_hoodie: [fitRule],
  base_layer: [manualWarmthRule, fitRule, createVariantRule(/bottom|pants|legging|tights|johns/i)],
  shirt: [fitRule, createVariantRule(/long.?sleeve|\bl\/?s\b/i)],
  hiking_pants: [fitRule],
  shorts: [fitRule],
  socks: [manualWarmthRule, fitRule],
  hat: [manualPurposeRule, createVariantRule(/beanie|fleece|wool|merino|warm|winter|down/i)],
  gloves: [manualWarmthRule, createVariantRule(/rain|shell|waterproof/i, /\bsun\b/i, /mitt/i)],
  gaiters: [manualPurposeRule, createVariantRule(/\b(?:high|tall|knee|snow|crocodile)/i)],
  trail_shoes: [pairRule, fitRule],
  hiking_boots: [pairRule, fitRule],
  sandals: [pairRule, fitRule],

  headlamp: [brightnessRule],
  flashlight: [brightnessRule],
  lantern: [brightnessRule],
  power_bank: [batteryCapacityRule],
  wall_charger: [outputPowerRule],
  solar_panel: [outputPowerRule],
  satellite_communicator: [manualPurposeRule],
  locator_beacon: [],
  headphones: [manualPurposeRule],
  watch: [manualPurposeRule],

  toothbrush: [],
  towel: [manualSizeRule],
  trowel: [],
  bidet: [],
  pee_cloth: [],

  trekking_poles: [pairRule],
  knife: [manualPurposeRule],
  multi_tool: [manualPurposeRule],
  compass: [manualPurposeRule],
  sit_pad: [],
  chair: [],
  head_net: [],
  traction: [manualPurposeRule, pairRule, createVariantRule(/crampon/i)],
  umbrella: [],
} satisfies Partial<Record<ProductType, Rule[]>>;

/** The like-for-like rules of each product type that gets suggestions. */
export const RULES_BY_TYPE: ReadonlyMap<string, readonly Rule[]> = new Map(
  Object.entries(TYPE_RULES).map(([type, rules]) => [type, [...rules, ...COMMON_RULES]]),
);
