import { CATEGORIES, CATEGORY_COLORS } from "@tareline/core";

const CATEGORY_COLOR_RULES = CATEGORIES.map(
  (category) => `[data-category=${category}] { --category-color: ${CATEGORY_COLORS[category]}; }`,
).join("\n");

export const PUBLIC_LIST_STYLES = `
${CATEGORY_COLOR_RULES}
.list-heading { margin-bottom: clamp(24px, 3vw, 32px); }
.list-heading h1 { margin-top: 8px; }
.list-columns { display: grid; grid-template-columns: minmax(0, 1fr); align-items: start;
  gap: 32px 48px; }

.summary { padding: clamp(16px, 2vw, 24px); border: 1px solid var(--border); border-radius: 16px;
  background: var(--surface); overflow-wrap: normal; }
.summary-heading { display: flex; align-items: center; justify-content: space-between; }
.unit-toggle { display: flex; border-radius: 22px; background: var(--inset);
  box-shadow: inset 0 0 0 1px var(--control-border); }
.unit-toggle a { display: grid; place-items: center; width: 52px; height: 44px;
  border: 4px solid transparent; border-radius: 22px; color: var(--text-secondary);
  font-weight: 600; text-decoration: none; }
.unit-toggle a[aria-current=true] { background: var(--accent) padding-box; color: var(--on-accent); }
.hero { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: 12px; margin-top: 4px; }
.hero-weight { color: var(--text-muted); font-size: 1.375rem; font-weight: 700; }
.hero strong { color: var(--text); font-size: clamp(2.75rem, 14vw, 3.75rem); font-weight: 800;
  line-height: 1; letter-spacing: -0.03em; }

.tiles { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; margin-top: 16px; }
.tiles div { padding: 10px 12px; border-radius: 10px; background: var(--inset); }
.tiles dt { color: var(--text-muted); font-size: 0.8125rem; font-weight: 600; }
.tiles strong { display: block; font-size: 1.125rem; }

.bars { display: grid; grid-template-columns: auto 1fr auto; gap: 8px 12px; margin-top: 16px;
  color: var(--text-secondary); font-size: 0.8125rem; }
.bars li { display: contents; }
.bars strong { color: var(--text); font-weight: 600; text-align: right; }
.bar { align-self: center; min-width: 4px; height: 10px; border-radius: 5px;
  background: var(--category-color); }

.category + .category { margin-top: 24px; }
.category header { display: flex; align-items: center; gap: 8px; font-weight: 600;
  break-after: avoid; }
.category header::before { content: ""; width: 8px; height: 8px; border-radius: 50%;
  background: var(--category-color); }
.category h2 { flex: 1; color: var(--text-secondary); }

.item { display: flex; flex-wrap: wrap; align-items: center; justify-content: flex-end; gap: 8px;
  padding: 12px 0; font-size: 1rem; break-inside: avoid; }
.item + .item { border-top: 1px solid var(--divider); }
.item strong { min-width: 4.25rem; font-weight: 600; text-align: right; }
.item-text { display: flex; flex: 1 1 9rem; flex-wrap: wrap; align-items: center; gap: 2px 8px; }
.item-text p { width: 100%; font-weight: 600; }
.item-figures { display: flex; align-items: center; gap: 8px; }
.quantity { min-width: 2.5rem; padding: 4px 8px; border: 1px solid var(--control-border);
  border-radius: 22px; color: var(--text-secondary); font-size: 0.8125rem; font-weight: 600;
  text-align: center; }
.tag { padding: 1px 6px; border-radius: 6px; font-size: 0.75rem; font-weight: 600; }
.worn { background: var(--accent-tint); color: var(--accent); }
.consumable { background: var(--warning-tint); color: var(--warning); }

@media screen and (min-width: 600px) and (max-width: 859px) {
  .tiles { grid-template-columns: repeat(4, 1fr); }
}
@media screen and (min-width: 860px) {
  .list-columns { grid-template-columns: 380px minmax(0, 1fr); }
}
@media screen and (min-width: 860px) and (min-height: 700px) {
  .summary { position: sticky; top: 24px; }
}
@media print {
  .list-heading { margin-bottom: 16px; }
  .list-columns { display: block; }
  .summary { display: grid; grid-template: auto auto 1fr / 1fr 1fr; align-items: start;
    column-gap: 32px; margin-bottom: 16px; }
  .unit-toggle { display: none; }
  .bars { grid-area: 1 / 2 / 4; row-gap: 4px; margin: 0; }
  .categories { columns: 2; column-gap: 32px; }
  .category + .category { margin-top: 12px; }
  .item { padding: 4px 0; }
  .quantity { padding: 0; border: 0; }
}
`;
