import { Attribute } from '@roamtab/protocol';
import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { CellMetrics } from '../layout/cellMetrics';
import { toSkiaColor } from './cellColors';
import { recordPicture } from './recordPicture';
import { ResourceCache } from './resourceCache';
import type { SkiaApi, TerminalTypefaces } from './typefaces';

const CACHED_CLUSTER_COUNT = 1000;
const UNWRAPPED_WIDTH = 10_000;
/** A CJK glyph is 1 em wide and two cells are 1.2 em, so this narrows the gaps between them. */
const WIDE_FONT_SCALE = 1.08;

export interface Cluster {
  readonly text: string;
  readonly colCount: number;
  readonly attributes: number;
  readonly color: number;
}

/** Draws what needs shaping or the system's fonts: CJK, emoji and combining marks. */
export class ClusterPainter {
  private readonly pictures = new ResourceCache<string, SkPicture>(CACHED_CLUSTER_COUNT);

  constructor(
    private readonly skia: SkiaApi,
    private readonly typefaces: TerminalTypefaces,
    private readonly metrics: CellMetrics,
  ) {}

  drawCluster(canvas: SkCanvas, cluster: Cluster, col: number): void {
    const key = `${cluster.colCount} ${cluster.attributes} ${cluster.color} ${cluster.text}`;
    canvas.save();
    canvas.translate(col * this.metrics.width, 0);
    canvas.drawPicture(this.pictures.getOrCreate(key, () => this.recordCluster(cluster)));
    canvas.restore();
  }

  dispose(): void {
    this.pictures.dispose();
  }

  private recordCluster({ text, colCount, attributes, color }: Cluster): SkPicture {
    const { fontSize, height, baseline } = this.metrics;
    const isWide = colCount > 1;
    const { paragraphBuilder, wideFamilies, narrowFamilies } = this.typefaces;
    paragraphBuilder.reset();
    const paragraph = paragraphBuilder
      .pushStyle({
        color: toSkiaColor(color),
        fontFamilies: [...(isWide ? wideFamilies : narrowFamilies)],
        fontSize: isWide ? fontSize * WIDE_FONT_SCALE : fontSize,
        fontStyle: { weight: attributes & Attribute.bold ? 700 : 400 },
      })
      .addText(text)
      .build();
    paragraph.layout(UNWRAPPED_WIDTH);
    const width = colCount * this.metrics.width;
    const textWidth = paragraph.getMaxIntrinsicWidth();
    const textBaseline = paragraph.getLineMetrics()[0]?.baseline ?? 0;
    const scale = Math.min(1, width / textWidth);
    const picture = recordPicture(this.skia, { x: 0, y: 0, width, height }, canvas => {
      canvas.translate(width / 2, baseline);
      canvas.scale(scale, scale);
      paragraph.paint(canvas, -textWidth / 2, -textBaseline);
    });
    paragraph.dispose();
    return picture;
  }
}
