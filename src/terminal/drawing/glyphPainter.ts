import { Attribute } from '@roamtab/protocol';
import type { SkCanvas, SkFont, SkPaint, SkPoint, SkTypeface } from '@shopify/react-native-skia';

import type { CellMetrics } from '../layout/cellMetrics';
import type { SkiaApi, TerminalTypefaces } from './typefaces';

const MISSING_GLYPH_ID = 0;
const ORIGIN: SkPoint = { x: 0, y: 0 };

/** A glyph of another font, with the transform that centres its ink in a cell. */
interface FittedGlyph {
  readonly font: SkFont;
  readonly glyphId: number;
  readonly scale: number;
  readonly origin: SkPoint;
}

function getStyleIndex(attributes: number): number {
  return (attributes & Attribute.bold ? 1 : 0) + (attributes & Attribute.italic ? 2 : 0);
}

/** Draws single-width characters from the bundled fonts, each positioned by its column. */
export class GlyphPainter {
  private readonly styleFonts: SkFont[];
  private readonly symbolFonts: SkFont[];
  private readonly fittedGlyphs = new Map<string, FittedGlyph>();

  constructor(
    skia: SkiaApi,
    typefaces: TerminalTypefaces,
    private readonly metrics: CellMetrics,
  ) {
    const createFont = (typeface: SkTypeface): SkFont => {
      const font = skia.Font(typeface, metrics.fontSize);
      font.setSubpixel(true);
      font.setLinearMetrics(true);
      return font;
    };
    this.styleFonts = typefaces.styles.map(createFont);
    this.symbolFonts = typefaces.symbols.map(createFont);
  }

  /** Draws `characters` from `startCol`. Returns the indexes of those that the style's font lacks. */
  drawText(
    canvas: SkCanvas,
    characters: readonly string[],
    startCol: number,
    attributes: number,
    paint: SkPaint,
  ): number[] {
    const font = this.styleFonts[getStyleIndex(attributes)]!;
    const glyphIds: number[] = [];
    const positions: SkPoint[] = [];
    const missingIndexes: number[] = [];
    font.getGlyphIDs(characters.join(''), characters.length).forEach((glyphId, index) => {
      if (glyphId === MISSING_GLYPH_ID) {
        missingIndexes.push(index);
      } else if (characters[index] !== ' ') {
        glyphIds.push(glyphId);
        positions.push({ x: (startCol + index) * this.metrics.width, y: 0 });
      }
    });
    if (glyphIds.length > 0) {
      canvas.drawGlyphs(glyphIds, positions, 0, this.metrics.baseline, font, paint);
    }
    return missingIndexes;
  }

  /** Returns false if no bundled font has `character`. */
  drawSymbol(canvas: SkCanvas, character: string, col: number, paint: SkPaint): boolean {
    const glyph = this.fittedGlyphs.get(character) ?? this.fitGlyph(character);
    if (!glyph) {
      return false;
    }
    this.fittedGlyphs.set(character, glyph);
    canvas.save();
    canvas.translate(col * this.metrics.width + glyph.origin.x, glyph.origin.y);
    canvas.scale(glyph.scale, glyph.scale);
    canvas.drawGlyphs([glyph.glyphId], [ORIGIN], 0, 0, glyph.font, paint);
    canvas.restore();
    return true;
  }

  dispose(): void {
    [...this.styleFonts, ...this.symbolFonts].forEach(font => font.dispose());
  }

  private fitGlyph(character: string): FittedGlyph | null {
    const { width, height, baseline } = this.metrics;
    // The regular font covers more characters than the bold and italic ones.
    for (const font of [this.styleFonts[0]!, ...this.symbolFonts]) {
      const glyphId = font.getGlyphIDs(character, 1)[0] ?? MISSING_GLYPH_ID;
      if (glyphId === MISSING_GLYPH_ID) {
        continue;
      }
      if (font === this.styleFonts[0]) {
        return { font, glyphId, scale: 1, origin: { x: 0, y: baseline } };
      }
      const ink = font.measureText(character);
      const scale = Math.min(1, width / ink.width, height / ink.height);
      const x = width / 2 - (ink.x + ink.width / 2) * scale;
      const y = height / 2 - (ink.y + ink.height / 2) * scale;
      return { font, glyphId, scale, origin: { x, y } };
    }
    return null;
  }
}
