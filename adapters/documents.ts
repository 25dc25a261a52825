import { getDocumentAsync } from "expo-document-picker";
import { type FilePrintOptions, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { Paper } from "@/domain/records/document";
import type { FilePicker, Printer, ShareSheet } from "@/ports/documents";

import { MARGIN_POINTS, PAPER_POINTS, withPageRule, withTrueScale } from "./paper";

const MARGINS = {
  top: MARGIN_POINTS,
  right: MARGIN_POINTS,
  bottom: MARGIN_POINTS,
  left: MARGIN_POINTS,
};

/** iOS takes margins only as an option, Android only from the page's own CSS. */
function pageOptions(html: string, paper: Paper): FilePrintOptions {
  if (Platform.OS === "ios") return { html: withTrueScale(html, paper), margins: MARGINS };
  // Without `textZoom`, the document's text follows the phone's font size setting.
  return { html: withPageRule(html, paper), textZoom: 100 };
}

export const printer: Printer = {
  async printToPdf(html, paper) {
    const { uri } = await printToFileAsync({ ...pageOptions(html, paper), ...PAPER_POINTS[paper] });
    return uri;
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
