import { pressButton, renderApp } from "./renderApp";

export function buildPickedFile(content, overrides = {}) {
  const bytes = Buffer.from(content);
  return {
    name: "sierra.csv",
    sizeBytes: bytes.length,
    readBytes: jest.fn(async () => bytes),
    ...overrides,
  };
}

/** Renders the import screen and picks `file`: a `PickedFile`, or the content of one. */
export async function renderImport(file, appOptions = {}) {
  const app = await renderApp({ path: "/import", ...appOptions });
  app.services.fileService.pickFile.mockResolvedValue(
    file.readBytes ? file : buildPickedFile(file),
  );
  await pressButton("Choose a file");
  return app;
}
