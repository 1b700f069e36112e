import type { ComponentType } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { RequestPathContext } from "./PageLink";

/** Returns the HTML document of `Page`, with links relative to `requestPath`. */
export function renderPage<Props extends object>(
  requestPath: string,
  Page: ComponentType<Props>,
  props: Props,
): string {
  const markup = renderToStaticMarkup(
    <RequestPathContext value={requestPath}>
      <Page {...props} />
    </RequestPathContext>,
  );
  return `<!doctype html>${markup}`;
}
