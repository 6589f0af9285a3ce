import { CAPITAL_HEIGHT, Font, FONT_FILES } from './font';
import { createWriter, type Rectangle } from './handwriting';
import { type PlacedCell, ROW_HEIGHT } from './layout';
import type { CardOptions } from './options';
import type { Random } from './random';

const PAPER_MARGIN = 40;
const NOTES = [
  'Out of bounds is marked by white stakes on holes 2, 7 and 15.',
  'Please repair ball marks and keep carts 30 feet from greens.',
];

export interface Artwork {
  svg: string;
  width: number;
  height: number;
}

function isDarkColour(colour: string | undefined) {
  return colour !== undefined && parseInt(colour.slice(3, 5), 16) < 128;
}

/** Returns a function that centres a line of print in a rectangle, as SVG. */
export function createPrinter(random: Random) {
  const font = new Font(random.pickItem(FONT_FILES));
  const textHeight = ROW_HEIGHT * random.getNumber(0.32, 0.48);
  return (text: string, { x, y, width, height }: Rectangle, colour = '#1a1a1a') => {
    const outline = font.getOutline(text);
    const scale = Math.min(textHeight / CAPITAL_HEIGHT, (0.86 * width) / outline.width);
    const origin = `${x + (width - outline.width * scale) / 2} ${y + (height + CAPITAL_HEIGHT * scale) / 2}`;
    return `<path d="${outline.path}" fill="${colour}" transform="translate(${origin}) scale(${scale} ${-scale})"/>`;
  };
}

/** Draws the flat card: a title, the table of `cells` and local rules. */
export function drawArtwork(random: Random, options: CardOptions, cells: PlacedCell[]): Artwork {
  const printText = createPrinter(random);
  const writeText = createWriter(random, options.difficulty);
  const paper = random.pickItem(['#ffffff', '#f7f3e6', '#f0f0f0']);
  const lineStyle = `fill="none" stroke="${random.pickItem(['#222', '#666', '#999', '#2f6b46'])}" stroke-width="${random.getNumber(0.8, 2.2)}"`;
  const drawRectangle = ({ x, y, width, height }: Rectangle, style: string) =>
    `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${style}/>`;
  const drawText = (cell: PlacedCell) => {
    if (cell.row.isHandwritten) return writeText(cell.text, cell, cell.enclosure);
    const [colour, inverse] = isDarkColour(cell.row.fill) ? ['#fff', '#1a1a1a'] : ['#1a1a1a', '#fff'];
    if (!cell.hasDisc) return printText(cell.text, cell, colour);
    const disc = `<circle cx="${cell.x + cell.width / 2}" cy="${cell.y + cell.height / 2}" r="${0.42 * ROW_HEIGHT}" fill="${colour}"/>`;
    return disc + printText(cell.text, cell, inverse);
  };

  const tableWidth = Math.max(...cells.map(({ x, width }) => x + width));
  const tableHeight = Math.max(...cells.map(({ y, height }) => y + height));
  const getLine = (y: number) => ({ x: 0, y, width: tableWidth, height: ROW_HEIGHT });
  const elements = [
    ...cells.map((cell) => drawRectangle(cell, `fill="${cell.row.fill ?? paper}" shape-rendering="crispEdges"`)),
    ...cells
      .filter(({ row }) => options.ruling === 'all' || row.isHandwritten)
      .map((cell) => drawRectangle(cell, lineStyle)),
    ...cells.filter(({ text }) => text !== '').map(drawText),
    printText('Heron Creek Golf Club', getLine(-ROW_HEIGHT)),
    ...NOTES.map((note, index) => printText(note, getLine(tableHeight + index * ROW_HEIGHT))),
  ];
  const width = tableWidth + 2 * PAPER_MARGIN;
  const height = tableHeight + 2 * PAPER_MARGIN + (NOTES.length + 1) * ROW_HEIGHT;
  const background = drawRectangle({ x: 0, y: 0, width, height }, `fill="${paper}"`);
  return {
    width,
    height,
    svg: `${background}<g transform="translate(${PAPER_MARGIN} ${PAPER_MARGIN + ROW_HEIGHT})">${elements.join('')}</g>`,
  };
}
