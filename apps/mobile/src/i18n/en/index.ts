import { about } from "./about";
import { auth } from "./auth";
import { billing } from "./billing";
import { calories } from "./calories";
import { catalog } from "./catalog";
import { checklist } from "./checklist";
import { common } from "./common";
import { compare } from "./compare";
import { csv } from "./csv";
import { gear } from "./gear";
import { kits } from "./kits";
import { packs } from "./packs";
import { profiles } from "./profiles";
import { settings } from "./settings";
import { share } from "./share";
import { sync } from "./sync";
import { trails } from "./trails";
import { trips } from "./trips";
import { weightSavings } from "./weightSavings";

export const en = {
  about,
  auth,
  billing,
  calories,
  catalog,
  checklist,
  common,
  compare,
  csv,
  gear,
  kits,
  packs,
  profiles,
  settings,
  share,
  sync,
  trails,
  trips,
  weightSavings,
};
