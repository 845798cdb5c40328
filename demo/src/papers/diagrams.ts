import { crc32, deflateSync } from 'node:zlib';

type Colour = [red: number, green: number, blue: number];

const WHITE: Colour = [255, 255, 255];
const LINE: Colour = [75, 85, 99];
const FAINT: Colour = [209, 213, 219];
const SHADE: Colour = [167, 139, 250];
const STEP = 48;
const MARGIN = 16;

/** `#` is a shaded square. */
export const GRIDS = [
  ['##..#', '.##..', '#...#', '..#..'],
  ['#..#..', '.####.', '..##..', '#.....'],
  ['###.', '#.##', '.###'],
  ['.#..#.', '######', '.#..#.'],
];
/** The height of each day's column, Monday to Friday, in grid lines. */
export const GRAPHS = [
  [3, 5, 2, 6, 4],
  [4, 1, 5, 3, 2],
  [2, 4, 6, 5, 3],
];

function chunk(type: string, data: Buffer): Buffer {
  const framed = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  framed.writeUInt32BE(data.length);
  framed.writeUInt32BE(crc32(framed.subarray(4, -4)), framed.length - 4);
  return framed;
}

/** `colourAt` is asked about each point from (0, 0) to (width, height); a white margin goes around them. */
function drawPng(width: number, height: number, colourAt: (x: number, y: number) => Colour): Buffer {
  const [fullWidth, fullHeight] = [width + 2 * MARGIN, height + 2 * MARGIN];
  const rowBytes = 1 + 3 * fullWidth;
  const pixels = Buffer.alloc(rowBytes * fullHeight, 255);
  for (let row = 0; row < fullHeight; row += 1) pixels[row * rowBytes] = 0;
  for (let y = 0; y < height + 2; y += 1) {
    for (let x = 0; x < width + 2; x += 1) pixels.set(colourAt(x, y), (y + MARGIN) * rowBytes + 1 + 3 * (x + MARGIN));
  }
  const eightBitRgb = [8, 2, 0, 0, 0];
  const header = Buffer.concat([Buffer.alloc(8), Buffer.from(eightBitRgb)]);
  header.writeUInt32BE(fullWidth);
  header.writeUInt32BE(fullHeight, 4);
  const signature = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
  return Buffer.concat([
    signature,
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(pixels)),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

const drawGrid = (rows: string[]): Buffer =>
  drawPng((rows[0]?.length ?? 0) * STEP, rows.length * STEP, (x, y) => {
    if (x % STEP < 2 || y % STEP < 2) return LINE;
    return rows[Math.floor(y / STEP)]?.[Math.floor(x / STEP)] === '#' ? SHADE : WHITE;
  });

function drawGraph(heights: number[]): Buffer {
  const [lineGap, columnGap] = [32, 64];
  const height = (Math.max(...heights) + 1) * lineGap;
  return drawPng(heights.length * columnGap, height, (x, y) => {
    if (x < 2 || y >= height) return LINE;
    const isInColumn = x % columnGap >= 14 && x % columnGap < columnGap - 14;
    if (isInColumn && height - y <= (heights[Math.floor(x / columnGap)] ?? 0) * lineGap) return SHADE;
    return y % lineGap < 2 ? FAINT : WHITE;
  });
}

export const gridId = (rows: string[]): string => `sample-grid-${GRIDS.indexOf(rows) + 1}`;
export const graphId = (heights: number[]): string => `sample-graph-${GRAPHS.indexOf(heights) + 1}`;

export const drawDiagrams = (): { id: string; png: Buffer }[] => [
  ...GRIDS.map((rows) => ({ id: gridId(rows), png: drawGrid(rows) })),
  ...GRAPHS.map((heights) => ({ id: graphId(heights), png: drawGraph(heights) })),
];
