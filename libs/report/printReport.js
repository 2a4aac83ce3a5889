import { printToFileAsync } from 'expo-print';
import { shareExistingFile } from '../export/exportFile.js';
import { pdfName } from './pdfName.js';
import { PAPER } from './styles.js';

const { width, height, margin } = PAPER;

/** Makes a PDF of a report `{ title, html }`, and opens the share sheet with it. */
export async function printReport({ title, html }, userId) {
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    // iOS takes its margins from here, and Android from the style sheet.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise enlarge the text by the phone's font setting.
    textZoom: 100
  });
  await shareExistingFile(userId, uri, pdfName(title), 'application/pdf');
}
