import type { CellBox, CellShape } from './cellShape';

/** Solid separators have even code points from here, each followed by its outline version. */
const SEPARATOR_START = 0xe0b0;
const BRANCH_SYMBOL = '\ue0a0';

function getBranchPath({ width, height }: CellBox): string {
  const trunkX = width * 0.3;
  const branchX = width * 0.75;
  const trunk = `M${trunkX} ${height * 0.12}L${trunkX} ${height * 0.88}`;
  const curve = `C${branchX} ${height * 0.6} ${trunkX} ${height * 0.45} ${trunkX} ${height * 0.75}`;
  return `${trunk}M${branchX} ${height * 0.25}${curve}`;
}

export function getPowerlineShape(character: string, box: CellBox): CellShape | null {
  if (character === BRANCH_SYMBOL) {
    return { strokedPath: getBranchPath(box) };
  }
  const { width, height } = box;
  const middle = height / 2;
  const falling = `M0 0L${width} ${height}`;
  const rising = `M0 ${height}L${width} 0`;
  const separators = [
    { outline: `M0 0L${width} ${middle}L0 ${height}`, corner: '' },
    { outline: `M${width} 0L0 ${middle}L${width} ${height}`, corner: '' },
    { outline: `M0 0A${width} ${middle} 0 0 1 0 ${height}`, corner: '' },
    { outline: `M${width} 0A${width} ${middle} 0 0 0 ${width} ${height}`, corner: '' },
    { outline: falling, corner: `L0 ${height}` },
    { outline: rising, corner: `L${width} ${height}` },
    { outline: rising, corner: 'L0 0' },
    { outline: falling, corner: `L${width} 0` },
  ];
  const index = character.charCodeAt(0) - SEPARATOR_START;
  const separator = separators[Math.floor(index / 2)];
  if (!separator) {
    return null;
  }
  return index % 2 === 0
    ? { filledPath: `${separator.outline}${separator.corner}Z` }
    : { strokedPath: separator.outline };
}
