import {
  CATEGORY_LABELS,
  type CategoryGroup,
  formatWeight,
  getGearTitle,
  getLineGrams,
  getWornQuantity,
  sumBy,
  type UnitSystem,
} from "@tareline/core";
import type { ReactElement } from "react";
import type { PublicListItem } from "../schemas/publicList";

interface CategorySectionProps {
  group: CategoryGroup<PublicListItem>;
  unitSystem: UnitSystem;
}

interface ItemRowProps {
  item: PublicListItem;
  unitSystem: UnitSystem;
}

export function CategorySection({ group, unitSystem }: CategorySectionProps): ReactElement {
  return (
    <section className="category" data-category={group.category}>
      <header>
        <h2 className="eyebrow">{CATEGORY_LABELS[group.category]}</h2>
        <small>{formatWeight(sumBy(group.items, getLineGrams), unitSystem)}</small>
      </header>
      <ul>
        {group.items.map((item, index) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: Public items have no id, and static markup is never reconciled.
          <ItemRow key={index} item={item} unitSystem={unitSystem} />
        ))}
      </ul>
    </section>
  );
}

function ItemRow({ item, unitSystem }: ItemRowProps): ReactElement {
  const caption = formatCaption(item, unitSystem);
  return (
    <li className="item">
      <div className="item-text">
        <p>{getGearTitle(item)}</p>
        {caption && <small>{caption}</small>}
        {item.worn && <span className="tag worn">{formatWornLabel(item)}</span>}
        {item.consumable && <span className="tag consumable">Consumable</span>}
      </div>
      <div className="item-figures">
        <span className="quantity">{`×${item.qty}`}</span>
        <strong>{formatWeight(getLineGrams(item), unitSystem)}</strong>
      </div>
    </li>
  );
}

/** Returns the brand unless it is the title, and the unit weight where `item.qty` is above 1. */
function formatCaption(item: PublicListItem, unitSystem: UnitSystem): string {
  const parts: string[] = [];
  if (item.brand && item.product) parts.push(item.brand);
  if (item.qty > 1) parts.push(`${formatWeight(item.weightGrams, unitSystem)} each`);
  return parts.join(" · ");
}

function formatWornLabel(item: PublicListItem): string {
  const wornQuantity = getWornQuantity(item);
  return wornQuantity < item.qty ? `${wornQuantity} of ${item.qty} worn` : "Worn";
}
