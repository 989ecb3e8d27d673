export interface LogoDesign {
  /** `row` puts the symbol left of the words, `column` above them. */
  layout: 'row' | 'column';
  words: [main: string, detail?: string];
  typeface: 'black' | 'bold' | 'italic' | 'light' | 'spaced';
  color: string;
  /** SVG path data in a 60x60 box, filled even-odd. */
  fill?: string;
  /** SVG path data in a 60x60 box, stroked. */
  stroke?: string;
}

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0Z`;
}

/** Keyed by file name. The other logos in picons/ are drawn by hand. */
// prettier-ignore
export const LOGO_DESIGNS: Record<string, LogoDesign> = {
  'volt-sport-1': { layout: 'row', words: ['VOLT', 'SPORT 1'], typeface: 'italic', color: '#5ee7ff', fill: 'M42 0 8 35h18l-8 25 36-38H35Z' },
  'apex-racing-hd': { layout: 'column', words: ['APEX'], typeface: 'italic', color: '#ff5a4d', fill: 'M-14 54 8 12h14L0 54ZM12 54l22-42h14L26 54ZM38 54l22-42h14L52 54Z' },
  'baseline-tennis': { layout: 'column', words: ['baseline'], typeface: 'bold', color: '#d9f95a', stroke: `${drawCircle(30, 30, 26)}M11 12q20 18 0 36M49 12q-20 18 0 36` },
  'summit-outdoor': { layout: 'column', words: ['SUMMIT'], typeface: 'spaced', color: '#ffb457', stroke: 'M-6 55 22 20l12 15 9-9 23 29ZM22 20V2l14 5-14 5' },
  'lumen-cinema-hd': { layout: 'row', words: ['lumen', 'CINEMA'], typeface: 'light', color: '#ffd76a', fill: drawCircle(30, 30, 29) + drawCircle(30, 15, 7) + drawCircle(45, 30, 7) + drawCircle(30, 45, 7) + drawCircle(15, 30, 7) },
  'noir-classics': { layout: 'row', words: ['NOIR', 'CLASSICS'], typeface: 'black', color: '#e8e8ee', fill: `${drawCircle(30, 30, 29)}M30 6a24 24 0 0 1 0 48Z` },
  'orbit-sci-fi-hd': { layout: 'column', words: ['ORBIT'], typeface: 'spaced', color: '#b79bff', fill: drawCircle(30, 30, 20), stroke: 'M12 29C-24 54 20 52 46 34S72 8 44 17' },
  'amour-films': { layout: 'row', words: ['amour'], typeface: 'light', color: '#ff8fb1', fill: 'M30 56C-16 24 12-8 30 16 48-8 76 24 30 56Z' },
  'frontier-movies': { layout: 'column', words: ['FRONTIER'], typeface: 'black', color: '#ffab66', fill: 'M30 0l8 21 23 1-18 14 6 23-19-13-19 13 6-23-18-14 23-1Z' },
  'kite-junior': { layout: 'row', words: ['kite', 'JUNIOR'], typeface: 'black', color: '#6fe3c1', fill: 'M34 0 56 18 30 48 12 16Z', stroke: 'M30 46q-2 14-12 9T4 58' },
  'toonbox-hd': { layout: 'column', words: ['toonbox'], typeface: 'black', color: '#ffd23f', fill: `M12 4h36q12 0 12 12v28q0 12-12 12H12Q0 56 0 44V16Q0 4 12 4ZM15 34h30q-3 14-15 14T15 34Z${drawCircle(20, 21, 5)}${drawCircle(40, 21, 5)}` },
  'little-owl': { layout: 'column', words: ['little owl'], typeface: 'bold', color: '#ffc38a', fill: `M2 2l14 9h28l14-9v30a28 27 0 0 1-56 0ZM25 41h10l-5 9Z${drawCircle(18, 29, 10)}${drawCircle(42, 29, 10)}${drawCircle(19, 29, 4)}${drawCircle(41, 29, 4)}` },
  'globe-24-hd': { layout: 'row', words: ['globe', '24 HOURS'], typeface: 'bold', color: '#6cc4ff', stroke: `${drawCircle(30, 30, 26)}M4 30h52M30 4q-22 26 0 52 22-26 0-52` },
  'ledger-business': { layout: 'column', words: ['LEDGER'], typeface: 'spaced', color: '#7be495', stroke: 'M-2 52 18 30l14 12L60 10M42 9h19v19' },
  'nordlicht-sud': { layout: 'column', words: ['nordlicht'], typeface: 'light', color: '#7dffd8', stroke: 'M0 54q8-22 2-34M20 52q10-26 2-46M40 54q10-22 3-40M59 52q7-14 3-24' },
  'skywatch-weather': { layout: 'column', words: ['skywatch'], typeface: 'bold', color: '#a8dcff', fill: 'M12 54a15 15 0 0 1-1-30 20 20 0 0 1 38-2 16 16 0 0 1 0 32Z' },
  'epoch-history-hd': { layout: 'column', words: ['EPOCH'], typeface: 'spaced', color: '#e9c98b', fill: 'M0 18 30 2l30 16v4H0ZM6 26h8v24H6ZM26 26h8v24h-8ZM46 26h8v24h-8ZM0 53h60v6H0Z' },
  'quanta-science': { layout: 'column', words: ['quanta'], typeface: 'light', color: '#79e0ff', fill: drawCircle(30, 30, 6), stroke: 'M7 7C18-4 64 42 53 53S-4 18 7 7ZM53 7C64 18 18 64 7 53S42-4 53 7Z' },
  'tide-ocean-hd': { layout: 'row', words: ['tide', 'OCEAN'], typeface: 'black', color: '#5fd4f0', stroke: 'M4 15q13-12 26 0t26 0M4 31q13-12 26 0t26 0M4 47q13-12 26 0t26 0' },
  'compass-travel': { layout: 'column', words: ['COMPASS'], typeface: 'spaced', color: '#ffb38a', fill: 'M44 16 36 36 16 44l8-20Z', stroke: drawCircle(30, 30, 27) },
  'aurora-two-hd': { layout: 'row', words: ['aurora'], typeface: 'bold', color: '#ffffff', stroke: `${drawCircle(30, 30, 26)}M21 23c2-11 19-10 18 1 0 6-12 12-17 18h18` },
  'grin-comedy': { layout: 'row', words: ['grin', 'COMEDY'], typeface: 'black', color: '#ffe14d', fill: `M2 27h56a28 28 0 0 1-56 0Z${drawCircle(18, 12, 6)}${drawCircle(42, 12, 6)}` },
  'hearth-home': { layout: 'row', words: ['hearth', '& HOME'], typeface: 'light', color: '#ffa98a', fill: 'M30 2 58 26v30H2V26ZM30 24q-22 22 0 27 22-5 0-27Z' },
  'marquee-drama-hd': { layout: 'column', words: ['MARQUEE'], typeface: 'spaced', color: '#ff9ad1', fill: 'M-4 6h32Q28 34 6 40l4 16H-4ZM64 6H32q0 28 22 34l-4 16h14Z' },
  'encore-arts': { layout: 'row', words: ['encore', 'ARTS'], typeface: 'light', color: '#d7a8ff', fill: 'M2 2h26v26H2ZM2 58l13-26 13 26ZM32 32a26 26 0 0 1 26 26H32Z' + drawCircle(45, 15, 13) },
  'pulse-fm': { layout: 'column', words: ['PULSE FM'], typeface: 'italic', color: '#ff6b8b', stroke: 'M-20 34H8l9-16 11 36L39 6l9 28h32' },
  'radio-meridian': { layout: 'column', words: ['meridian'], typeface: 'bold', color: '#ffc857', fill: 'M10 50a20 20 0 0 1 40 0Z', stroke: 'M-8 57h76M30 8v12M2 20l8 8M58 20l-8 8' },
  'cadenza-classic': { layout: 'column', words: ['cadenza'], typeface: 'light', color: '#f1d9a7', fill: drawCircle(13, 49, 9) + drawCircle(43, 43, 9), stroke: 'M19 48V12l30-7v37M19 22l30-7' },
  'amber-country': { layout: 'row', words: ['amber', 'COUNTRY'], typeface: 'bold', color: '#ffb13d', fill: 'M30 58C18 50 2 26 4 14 8 0 52 0 56 14 58 26 42 50 30 58Z' + drawCircle(30, 23, 8) },
  'nightwave': { layout: 'column', words: ['nightwave'], typeface: 'italic', color: '#c58bff', fill: 'M2 32a28 28 0 0 1 56 0ZM3 37h54l-2 6H5ZM9 48h42l-6 6H15Z' },
  'farline-radio': { layout: 'column', words: ['FARLINE'], typeface: 'black', color: '#ff5a4d', fill: drawCircle(30, 30, 8), stroke: 'M14 16q-11 14 0 28M46 16q11 14 0 28M3 7q-18 23 0 46M57 7q18 23 0 46' },
  'chapter-one': { layout: 'column', words: ['chapter one'], typeface: 'light', color: '#a9e5bb', fill: 'M-2 10q18-4 30 6v40Q16 46-2 50ZM62 10q-18-4-30 6v40q12-10 30-6Z' },
  'touchline-talk': { layout: 'column', words: ['touchline'], typeface: 'black', color: '#8ef08a', fill: `M10 4h40q10 0 10 10v22q0 10-10 10H28L12 59V46Q0 46 0 36V14Q0 4 10 4Z${drawCircle(16, 25, 4)}${drawCircle(30, 25, 4)}${drawCircle(44, 25, 4)}` },
};
