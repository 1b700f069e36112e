import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { useToast } from "./overlays/ToastProvider";

/** Returns the function that opens `url` in the in-app browser, which an Android device can lack. */
export function useOpenWebPage(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();

  return async (url) => {
    try {
      await openBrowserAsync(url);
    } catch {
      showToast({ message: t("common.errors.unexpected") });
    }
  };
}
