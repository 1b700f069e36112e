/** The demo account's gear. Each name is the brand and product of a catalog row. */

export interface DemoLine {
  name: string;
  qty?: number;
  worn?: boolean;
  wornQty?: number;
  consumable?: boolean;
}

export const COOK_KIT_LINES: DemoLine[] = [
  { name: "SOTO WindMaster (with 4Flex)" },
  { name: "Snow Peak Trek 900 Titanium" },
  { name: "TOAKS Titanium Long Handle Spoon" },
  { name: "BIC Mini Lighter" },
  { name: "MSR IsoPro Fuel (227 g)", consumable: true },
];

const COMMON_LINES: DemoLine[] = [
  { name: "Zpacks Sonic Stake (6 in)", qty: 8 },
  { name: "Nylofume Pack Liner Bag" },
  { name: "Cnoc Outdoors Vecto (2L, 28 mm)" },
  { name: "HydroBlu Versa Flow" },
  { name: "Altra Lone Peak 9", worn: true },
  { name: "Outdoor Research Astroman Air Sun Hoodie (Men's)", worn: true },
  { name: "Patagonia Strider Pro Shorts (Men's, 5 in)", worn: true },
  { name: "Outdoor Research Sun Runner Cap", worn: true },
  { name: "Icebreaker Merino Hike+ Medium Crew Socks (Men's)", qty: 2, worn: true, wornQty: 1 },
  { name: "LEKI Khumbu Lite", worn: true },
  { name: "Nitecore NB10000 (Gen 2)" },
  { name: "Petzl Actik Core" },
  { name: "Zpacks Ultralight Travel Toothbrush" },
  { name: "Dermatone Mineral Sunscreen Stick SPF 50", consumable: true },
  { name: "The TentLab Deuce #3 Trowel" },
  { name: "Adventure Medical Kits Ultralight/Watertight .5" },
  { name: "Peak Refuel Chicken Pesto Pasta (2 Servings)", qty: 3, consumable: true },
  { name: "Peak Refuel Mountain Berry Granola (2 Servings)", qty: 3, consumable: true },
  { name: "Greenbelly Meal 2GO (Dark Chocolate Banana)", qty: 4, consumable: true },
  { name: "Snickers Original Bar", qty: 12, consumable: true },
];

export const LIGHT_PACK_LINES: DemoLine[] = [
  ...COMMON_LINES,
  { name: "Durston X-Mid 1" },
  { name: "Gossamer Gear Kumo 36 Superlight" },
  { name: "Hammock Gear Burrow (30°F)" },
  { name: "NEMO Tensor All-Season (Regular Mummy)" },
  { name: "BRS 3000T" },
  { name: "TOAKS Ultralight Titanium 650 ml Pot" },
  { name: "TOAKS Titanium Long Handle Spoon" },
  { name: "BIC Mini Lighter" },
  { name: "MSR IsoPro Fuel (110 g)", consumable: true },
  { name: "Platypus SoftBottle (1L)", qty: 2 },
  { name: "Senchi Designs A90 Half-Zip Hoodie" },
  { name: "Montbell Versalite Jacket (Men's)" },
];

/** The comfortable pack also holds the cook kit. */
export const COMFORT_PACK_LINES: DemoLine[] = [
  ...COMMON_LINES,
  { name: "Big Agnes Copper Spur UL2" },
  { name: "Osprey Exos 58" },
  { name: "Sea to Summit Trek (30°F)" },
  { name: "NEMO Astro Insulated (Regular)" },
  { name: "Sea to Summit Aeros Premium Pillow (Regular)" },
  { name: "Nalgene Wide Mouth Sustain (32 oz)" },
  { name: "Patagonia Micro Puff Hoody (Men's)" },
  { name: "Patagonia Torrentshell 3L Jacket (Men's)" },
  { name: "Therm-a-Rest Z Seat" },
];

export const WISHLIST_LINES: DemoLine[] = [
  { name: "Tarptent Double Rainbow Li" },
  { name: "Zpacks Arc Haul Ultra 60" },
  { name: "Enlightened Equipment Torrid Jacket (Men's)" },
  { name: "Nitecore NU20 Classic" },
];
