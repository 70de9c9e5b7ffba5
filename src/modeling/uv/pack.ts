import potpack from 'potpack';
import type { Mesh } from '@/mesh/mesh';
import type { Chart, Charts } from './charts';

// As shares of the map's side: 8 and 2 texels of a new map.
const GUTTER = 8 / 1024;
const THINNEST_CHART = 2 / 1024;
// Thousands of charts get narrower gutters, or gutters would fill the map.
const MOST_SPACING_PER_ROW = 0.4;
// Gutters are sized from the packed side, which they change in turn.
const PACKING_ROUNDS = 3;

function packAtSide(charts: readonly Chart[], side: number) {
  const crowding = Math.min(1, MOST_SPACING_PER_ROW / (GUTTER * Math.sqrt(charts.length)));
  const gutter = GUTTER * crowding * side;
  const thinnest = THINNEST_CHART * crowding * side;
  const boxes = charts.map(chart => ({
    chart,
    x: 0,
    y: 0,
    w: Math.max(chart.width, thinnest) + gutter,
    h: Math.max(chart.height, thinnest) + gutter,
  }));
  const { w: width, h: height } = potpack(boxes);
  return { boxes, gutter, width, height };
}

/**
 * Writes the charts' corners into `uvs`, filling the unit square. That may stretch them one way,
 * which does no harm: a brush is round on the screen, not on the map.
 */
export function packCharts(mesh: Mesh, { charts, flat }: Charts, uvs: Float32Array): void {
  const area = charts.reduce((sum, chart) => sum + chart.width * chart.height, 0);
  let packing = packAtSide(charts, Math.sqrt(area) || 1);
  for (let round = 1; round < PACKING_ROUNDS; round++) {
    packing = packAtSide(charts, Math.max(packing.width, packing.height));
  }
  const { boxes, gutter, width, height } = packing;
  for (const { chart, x, y, w, h } of boxes) {
    const scaleU = (w - gutter) / (chart.width || 1);
    const scaleV = (h - gutter) / (chart.height || 1);
    for (let member = 0; member < chart.polygons.length; member++) {
      const polygon = chart.polygons[member];
      const end = 2 * mesh.polygonStarts[polygon + 1];
      for (let at = 2 * mesh.polygonStarts[polygon]; at < end; at += 2) {
        uvs[at] = (x + gutter / 2 + (flat[at] - chart.left) * scaleU) / width;
        uvs[at + 1] = (y + gutter / 2 + (flat[at + 1] - chart.bottom) * scaleV) / height;
      }
    }
  }
}
