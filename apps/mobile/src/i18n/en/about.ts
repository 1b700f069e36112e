export const about = {
  title: "About",
  version: "Version {{version}}",
  introduction:
    "Gear research and trail lookup use published figures. Their sources, method and limits are below.",
  topics: { sources: "Sources", method: "Method", limits: "Limits" },
  trails: {
    title: "Trail data",
    sources:
      "Trail data © OpenStreetMap contributors (ODbL), Long Hikes, Wikidata and the New Zealand Department of Conservation (CC BY 3.0 NZ). Region names from GeoNames (CC BY 4.0). Heights from NASA, USGS, Terrain Tiles and Copernicus DEM GLO-30 (© DLR e.V. and Airbus Defence and Space, provided by the European Union and ESA). Climate data from NOAA NCEI, WMO members, USDA NRCS and California DWR.",
    method:
      "Distance and gain are published figures or measured from the mapped route, usually one way or once around a loop. Temperatures are monthly averages from nearby weather stations, adjusted to the trail’s mean height. An AI model labelled the terrain, and some names, regions and heights.",
    limits:
      "Temperatures are not a forecast. Nights and passes can be much colder, so don’t choose a sleeping bag by them. Most trails are in Europe and North America, and some have no gain or temperatures. Closures, reroutes and permits aren’t covered.",
  },
  catalog: {
    title: "Gear catalog",
    sources:
      "Most weights come from GramLabs, UL-Gear-DB and GearSkeptic’s Hiker Food table. A few come from web articles.",
    method:
      "“Verified” means that the weight matches published specs: two sources agree within 3%, or one records the maker’s own figure. We haven’t weighed the products. An AI model labelled the categories and product types.",
    limits:
      "The catalog favours ultralight and US brands, so its medians are lighter than the market’s. Weights vary by size and model year, and tents usually exclude stakes and bags. Prices are approximate US prices from 2026.",
  },
  legal: {
    terms: "Terms of use",
    privacy: "Privacy policy",
    licence: "Open Database License",
    licenceScope: "Covers the trail data",
  },
} as const;
