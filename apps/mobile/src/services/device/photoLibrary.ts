import { Asset, requestPermissionsAsync } from "expo-media-library";
import type { PhotoLibrary } from "../types";

const IS_WRITE_ONLY = true;

export const photoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    const permission = await requestPermissionsAsync(IS_WRITE_ONLY, []);
    if (!permission.granted) return "permissionDenied";
    await Asset.create(uri);
    return "saved";
  },
};
