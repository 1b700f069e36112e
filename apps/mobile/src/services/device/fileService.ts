import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileService } from "../types";

function writeCacheFile(fileName: string, content: string | Uint8Array): File {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

export const fileService: FileService = {
  async pickFile() {
    const { assets } = await getDocumentAsync({
      // Android labels CSV files with many MIME types, so the content is validated instead.
      type: "*/*",
      // The copy reads the whole file on the main thread, before its size can be checked.
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: asset.size ?? file.size, readBytes: () => file.bytes() };
  },

  async shareCsv(fileName, text) {
    const file = writeCacheFile(fileName, text);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },

  async sharePng(fileName, uri) {
    const file = writeCacheFile(fileName, await new File(uri).bytes());
    await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
  },
};
