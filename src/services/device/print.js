import { printToFileAsync } from 'expo-print';

/** Renders HTML to a PDF in the cache. Sizes are in points (1/72 inch). */
export const print = {
  async createPdf({ html, widthPt, heightPt, marginPt }) {
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      // iOS only. Android takes the margins from the @page rule in `html`.
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android only. Without it, the phone's font size setting scales the document.
      textZoom: 100,
    });
    return uri;
  },
};
