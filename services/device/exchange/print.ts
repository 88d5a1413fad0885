import { printAsync } from 'expo-print';

import { PAPERS, PRINT_MARGIN } from '@/constants/exchange';
import type { Paper } from '@/types/exchange';

/** What iOS rejects with when its dialog is closed without printing. */
const CLOSED = 'Printing did not complete';

export async function print(html: string, paper: Paper) {
  // iOS takes the size and margins from here, and Android from the page's own styles.
  const margins = { top: PRINT_MARGIN, right: PRINT_MARGIN, bottom: PRINT_MARGIN, left: PRINT_MARGIN };
  await printAsync({ html, ...PAPERS[paper], margins }).catch((error: unknown) => {
    if (!String(error).includes(CLOSED)) throw error;
  });
}
