import { generatePDF } from 'react-native-html-to-pdf';

import { colors } from '../theme';
import { moveIntoFileDirectory } from './files';

const A4_POINTS = { width: 595, height: 842 };
const MARGIN_POINTS = 28;

export const pdf = {
  /** Returns the uri of an A4 PDF. `fileName` gets the extension if it has none. */
  async createFromHtml({ html, fileName }) {
    const { filePath } = await generatePDF({
      html,
      ...A4_POINTS,
      // On iOS the defaults are a 3.5 mm margin, a beige page and no CSS backgrounds.
      padding: MARGIN_POINTS,
      bgColor: colors.surface,
      shouldPrintBackgrounds: true,
    });
    return moveIntoFileDirectory(
      filePath,
      fileName.replace(/(\.pdf)?$/, '.pdf'),
    );
  },
};
