import { useState } from "react";

/** Returns the `value` of the component's first render. */
export function useInitialValue<Value>(value: Value): Value {
  return useState(value)[0];
}
