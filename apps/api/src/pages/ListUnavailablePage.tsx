import type { ReactElement } from "react";
import { EmptyState } from "./EmptyState";
import { Layout } from "./Layout";

const TITLE = "List not available";
const STYLES = "main { display: grid; place-content: center; }";

export function ListUnavailablePage(): ReactElement {
  return (
    <Layout title={TITLE} styles={STYLES}>
      <EmptyState>
        <h1>{TITLE}</h1>
        <p>
          This list is no longer shared, or the link is incomplete. Ask whoever sent it for a new
          one.
        </p>
      </EmptyState>
    </Layout>
  );
}
