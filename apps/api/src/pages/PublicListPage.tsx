import { formatNumber, formatWeight, groupByCategory, type UnitSystem } from "@tareline/core";
import type { ReactElement } from "react";
import type { PublicList } from "../schemas/publicList";
import { CategorySection } from "./CategorySection";
import { EmptyState } from "./EmptyState";
import { Layout } from "./Layout";
import { PackSummary } from "./PackSummary";
import { PUBLIC_LIST_STYLES } from "./styles/publicList";

interface PublicListPageProps {
  list: PublicList;
  unitSystem: UnitSystem;
  url: string;
}

export function PublicListPage(props: PublicListPageProps): ReactElement {
  const { list, unitSystem } = props;
  return (
    <Layout
      title={formatTitle(list)}
      styles={PUBLIC_LIST_STYLES}
      metaTags={<MetaTags {...props} />}
    >
      <div className="list-heading">
        <p className="eyebrow">{`Packing list · ${formatItemCount(list.items.length)}`}</p>
        <h1>{list.tripName}</h1>
        <p className="subtitle">{list.packName}</p>
      </div>
      <div className="list-columns">
        <PackSummary list={list} unitSystem={unitSystem} />
        {list.items.length === 0 ? (
          <EmptyState>
            <h2>No gear yet</h2>
            <p>Nothing has been added to this pack. Check back once it’s been planned.</p>
          </EmptyState>
        ) : (
          <div className="categories">
            {groupByCategory(list.items).map((group) => (
              <CategorySection key={group.category} group={group} unitSystem={unitSystem} />
            ))}
          </div>
        )}
      </div>
    </Layout>
  );
}

function MetaTags({ list, unitSystem, url }: PublicListPageProps): ReactElement {
  const description = [
    `Base weight ${formatWeight(list.totals.baseGrams, unitSystem)}`,
    `Total ${formatWeight(list.totals.totalGrams, unitSystem)}`,
    `Worn ${formatWeight(list.totals.wornGrams, unitSystem)}`,
    formatItemCount(list.items.length),
  ].join(" · ");
  return (
    <>
      <meta name="robots" content="noindex" />
      <meta name="description" content={description} />
      <meta name="twitter:card" content="summary" />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="Tareline" />
      <meta property="og:title" content={formatTitle(list)} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={url} />
    </>
  );
}

function formatTitle(list: PublicList): string {
  return `${list.tripName}: ${list.packName}`;
}

function formatItemCount(itemCount: number): string {
  return itemCount === 1 ? "1 item" : `${formatNumber(itemCount)} items`;
}
