const CLICK_SEPARATION_MS = 1000;

/**
 * Gives clicks the `timestamp` of a native press, by which the app recognizes a double tap. Mouse
 * clicks that the browser does not count as a double click are stamped far apart.
 */
export function addPressTimestamps(): void {
  let offsetMs = 0;

  function stampClick(event: PointerEvent): void {
    if (event.pointerType !== "touch" && event.detail < 2) offsetMs += CLICK_SEPARATION_MS;
    Object.assign(event, { timestamp: event.timeStamp + offsetMs });
  }

  window.addEventListener("click", stampClick, { capture: true });
}
