/** Reads TrueType outlines directly, because text drawn by sharp depends on the machine's font configuration. */
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createRange, getItem, requireDefined } from '@golf/core';

export const FONT_FILES = [
  'barlow/400Regular/Barlow_400Regular.ttf',
  'barlow/600SemiBold/Barlow_600SemiBold.ttf',
  'barlow/500Medium_Italic/Barlow_500Medium_Italic.ttf',
  'barlow-condensed/500Medium/BarlowCondensed_500Medium.ttf',
  'barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf',
];
/** Barlow's, in font units. */
export const CAPITAL_HEIGHT = 700;

const POINT_FLAG = { onCurve: 1, shortX: 2, shortY: 4, repeat: 8, sameX: 16, sameY: 32 };
const COMPONENT_FLAG = { wordOffsets: 1, hasNext: 32 };

export class Font {
  private data: Buffer;

  constructor(fontFile: string) {
    this.data = readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${fontFile}`));
  }

  /** Returns SVG path data in font units, with y pointing up. */
  getOutline(text: string) {
    let width = 0;
    const paths = [...text].map((character) => {
      const glyphIndex = this.getGlyphIndex(character.charCodeAt(0));
      const path = this.getGlyphPath(glyphIndex, width, 0);
      width += this.data.readUInt16BE(this.getTableOffset('hmtx') + 4 * glyphIndex);
      return path;
    });
    return { path: paths.join(''), width };
  }

  private getTableOffset(tag: string) {
    return this.data.readUInt32BE(this.data.indexOf(tag) + 8);
  }

  /** Barlow's first character map has format 4. */
  private getGlyphIndex(code: number) {
    const map = this.getTableOffset('cmap') + this.data.readUInt32BE(this.getTableOffset('cmap') + 8);
    const arraySize = this.data.readUInt16BE(map + 6);
    let entry = map + 14;
    while (this.data.readUInt16BE(entry) < code) entry += 2;
    const startCode = this.data.readUInt16BE(entry + 2 + arraySize);
    const delta = this.data.readInt16BE(entry + 2 + 2 * arraySize);
    const rangeEntry = entry + 2 + 3 * arraySize;
    const rangeOffset = this.data.readUInt16BE(rangeEntry);
    return (
      delta + (rangeOffset === 0 ? code : this.data.readUInt16BE(rangeEntry + rangeOffset + 2 * (code - startCode)))
    );
  }

  private getGlyphOffset(glyphIndex: number) {
    const locations = this.getTableOffset('loca');
    const hasLongOffsets = this.data.readInt16BE(this.getTableOffset('head') + 50) === 1;
    const offset = hasLongOffsets
      ? this.data.readUInt32BE(locations + 4 * glyphIndex)
      : 2 * this.data.readUInt16BE(locations + 2 * glyphIndex);
    return this.getTableOffset('glyf') + offset;
  }

  private getGlyphPath(glyphIndex: number, left: number, bottom: number): string {
    let offset = this.getGlyphOffset(glyphIndex);
    if (offset === this.getGlyphOffset(glyphIndex + 1)) return '';
    const readByte = () => this.data.readUInt8(offset++);
    const readWord = () => this.data.readInt16BE((offset += 2) - 2);
    const contourCount = readWord();
    offset += 8;

    if (contourCount < 0) {
      let [path, flags] = ['', COMPONENT_FLAG.hasNext];
      while (flags & COMPONENT_FLAG.hasNext) {
        flags = readWord();
        const readShift = flags & COMPONENT_FLAG.wordOffsets ? readWord : () => this.data.readInt8(offset++);
        path += this.getGlyphPath(readWord(), left + readShift(), bottom + readShift());
      }
      return path;
    }

    const contourEnds = createRange(1, contourCount).map(() => readWord() + 1);
    const instructionLength = readWord();
    offset += instructionLength;
    const flags: number[] = [];
    while (flags.length < requireDefined(contourEnds.at(-1), 'a contour')) {
      const flag = readByte();
      flags.push(...Array(flag & POINT_FLAG.repeat ? readByte() + 1 : 1).fill(flag));
    }
    const readCoordinates = (origin: number, shortFlag: number, sameFlag: number) => {
      let coordinate = origin;
      return flags.map((flag) => {
        if (flag & shortFlag) coordinate += flag & sameFlag ? readByte() : -readByte();
        else if (!(flag & sameFlag)) coordinate += readWord();
        return coordinate;
      });
    };
    const xs = readCoordinates(left, POINT_FLAG.shortX, POINT_FLAG.sameX);
    const ys = readCoordinates(bottom, POINT_FLAG.shortY, POINT_FLAG.sameY);
    const points = flags.map((flag, index) => ({
      x: getItem(xs, index),
      y: getItem(ys, index),
      isOnCurve: (flag & POINT_FLAG.onCurve) !== 0,
    }));
    return contourEnds.map((end, index) => formatContour(points.slice(contourEnds[index - 1] ?? 0, end))).join('');
  }
}

/** Two control points in a row imply a point on the curve halfway between them. */
function formatContour(points: { x: number; y: number; isOnCurve: boolean }[]) {
  const formatEnd = (index: number) => {
    const [point, next] = [getItem(points, index), getItem(points, (index + 1) % points.length)];
    if (point.isOnCurve) return `${point.x} ${point.y}`;
    return next.isOnCurve ? `${next.x} ${next.y}` : `${(point.x + next.x) / 2} ${(point.y + next.y) / 2}`;
  };
  const segments = points.map(({ x, y, isOnCurve }, index) => `${isOnCurve ? 'L' : `Q${x} ${y} `}${formatEnd(index)}`);
  return `M${formatEnd(points.length - 1)}${segments.join('')}Z`;
}
