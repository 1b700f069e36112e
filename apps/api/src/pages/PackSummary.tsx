import {
  CATEGORY_LABELS,
  calculateCategoryWeights,
  formatExactWeight,
  formatWeight,
  getWeightParts,
  roundTo,
  UNIT_SYSTEMS,
  type UnitSystem,
} from "@tareline/core";
import type { ReactElement } from "react";
import type { PublicList } from "../schemas/publicList";

const UNIT_SYSTEM_LABELS: Record<UnitSystem, string> = { metric: "kg", imperial: "lb" };

interface PackSummaryProps {
  list: PublicList;
  unitSystem: UnitSystem;
}

interface WeightProps {
  grams: number;
  unitSystem: UnitSystem;
}

export function PackSummary({ list, unitSystem }: PackSummaryProps): ReactElement {
  const { totals } = list;
  return (
    <section className="summary" aria-label="Weights">
      <div className="summary-heading">
        <h2 className="eyebrow">Base weight</h2>
        <UnitToggle selectedSystem={unitSystem} />
      </div>
      <HeroWeight grams={totals.baseGrams} unitSystem={unitSystem} />
      <dl className="tiles">
        <WeightTile label="Total" grams={totals.totalGrams} unitSystem={unitSystem} />
        <WeightTile label="Pack" grams={totals.packGrams} unitSystem={unitSystem} />
        <WeightTile label="Worn" grams={totals.wornGrams} unitSystem={unitSystem} />
        <WeightTile label="Consumable" grams={totals.consumableGrams} unitSystem={unitSystem} />
      </dl>
      {list.items.length > 0 && <CategoryBars list={list} unitSystem={unitSystem} />}
    </section>
  );
}

function UnitToggle({ selectedSystem }: { selectedSystem: UnitSystem }): ReactElement {
  return (
    <nav className="unit-toggle" aria-label="Units">
      {UNIT_SYSTEMS.map((unitSystem) => (
        <a
          key={unitSystem}
          href={`?units=${unitSystem}`}
          aria-label={`${UNIT_SYSTEM_LABELS[unitSystem]}, ${unitSystem}`}
          aria-current={unitSystem === selectedSystem}
        >
          {UNIT_SYSTEM_LABELS[unitSystem]}
        </a>
      ))}
    </nav>
  );
}

function HeroWeight({ grams, unitSystem }: WeightProps): ReactElement {
  const { amount, unit } = getWeightParts(grams, unitSystem);
  return (
    <p className="hero">
      <span className="hero-weight">
        <strong>{amount}</strong> {unit}
      </span>
      <ExactWeight grams={grams} unitSystem={unitSystem} />
    </p>
  );
}

function WeightTile({ label, grams, unitSystem }: WeightProps & { label: string }): ReactElement {
  return (
    <div>
      <dt>{label}</dt>
      <dd>
        <strong>{formatWeight(grams, unitSystem)}</strong>
        <ExactWeight grams={grams} unitSystem={unitSystem} />
      </dd>
    </div>
  );
}

function ExactWeight({ grams, unitSystem }: WeightProps): ReactElement | null {
  const exactWeight = formatExactWeight(grams, unitSystem);
  return exactWeight ? <small>{exactWeight}</small> : null;
}

function CategoryBars({ list, unitSystem }: PackSummaryProps): ReactElement {
  const categoryWeights = calculateCategoryWeights(list.items);
  const maxGrams = Math.max(...categoryWeights.map(({ grams }) => grams));
  return (
    <ul className="bars" aria-label="Weight by category">
      {categoryWeights.map(({ category, grams }) => {
        const widthPercent = maxGrams === 0 ? 0 : roundTo((grams / maxGrams) * 100, 1);
        return (
          <li key={category} data-category={category}>
            <span>{CATEGORY_LABELS[category]}</span>
            <span className="bar" style={{ width: `${widthPercent}%` }} />
            <strong>{formatWeight(grams, unitSystem)}</strong>
          </li>
        );
      })}
    </ul>
  );
}
