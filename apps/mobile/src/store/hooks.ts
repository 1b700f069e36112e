import type { UnitSystem } from "@tareline/core";
import { useDispatch, useSelector } from "react-redux";
import { useInitialValue } from "@/lib/useInitialValue";
import type { AppDispatch, RootState } from "./store";
import { selectUnitSystem } from "./unitSystem";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** The unit system when a form opened. A switch on another device must not reinterpret typed numbers. */
export function useFormUnitSystem(): UnitSystem {
  return useInitialValue(useAppSelector(selectUnitSystem));
}
