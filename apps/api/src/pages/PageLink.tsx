import { createContext, type ReactElement, useContext } from "react";

export const RequestPathContext = createContext("/");

interface PageLinkProps {
  page: "terms" | "privacy";
  children: string;
}

/** Links to a top-level page by a relative URL, which preserves a reverse proxy's path prefix. */
export function PageLink({ page, children }: PageLinkProps): ReactElement {
  const parentSegments = useContext(RequestPathContext).split("/").slice(1, -1);
  return <a href={`${"../".repeat(parentSegments.length)}${page}`}>{children}</a>;
}
