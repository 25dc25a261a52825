import { getDocumentAsync } from "expo-document-picker";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FilePicker, Printer, ShareSheet } from "@/ports/documents";

import { MARGIN_POINTS, PAPER_POINTS, withPageRule } from "./paper";

const MARGINS = {
  top: MARGIN_POINTS,
  right: MARGIN_POINTS,
  bottom: MARGIN_POINTS,
  left: MARGIN_POINTS,
};

export const printer: Printer = {
  async printToPdf(html, paper) {
    // iOS takes margins only as an option, Android only from the page's own CSS.
    const page =
      Platform.OS === "ios" ? { html, margins: MARGINS } : { html: withPageRule(html, paper) };
    return (await printToFileAsync({ ...page, ...PAPER_POINTS[paper] })).uri;
  },
};

export const shareSheet: ShareSheet = {
  share: (uri, mimeType) => shareAsync(uri, { mimeType }),
};

export const filePicker: FilePicker = {
  async pick() {
    // A backup has no MIME type that both systems know, so its contents are checked instead.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    return assets?.[0]?.uri ?? null;
  },
};
