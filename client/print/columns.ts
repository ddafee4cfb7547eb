import type { Chart } from '../components/charts/chart';
import {
  AXIS_FONT_SIZE,
  columnLayout,
} from '../components/charts/column-layout';
import { colors, palettes } from '../theme/tokens';
import { html, type Html } from './html';

const WIDTH = 690;
const HEIGHT = 180;

export function printedColumns(chart: Chart): Html {
  const { plot, tickY, rules, columns } = columnLayout(
    chart.points,
    WIDTH,
    HEIGHT,
  );
  const lines = rules.map(
    ({ y, text }) =>
      html`<path
          d="M${plot.left} ${y}H${WIDTH}"
          stroke="${colors.border}"
        /><text x="${plot.left - 6}" y="${y + 4}" text-anchor="end"
          >${text}</text
        >`,
  );
  const bars = columns.map(
    ({ x, y, width, height, tick }) =>
      html`<path
          d="M${x} ${y}h${width}v${height}h${-width}z"
          fill="${palettes.shop.main}"
        /><text x="${x + width / 2}" y="${tickY}">${tick}</text>`,
  );
  return html`<section class="whole">
    <h2>${chart.title}</h2>
    <svg
      viewBox="0 0 ${WIDTH} ${HEIGHT}"
      font-size="${AXIS_FONT_SIZE}"
      fill="${colors.secondary}"
      text-anchor="middle"
    >
      <text y="${AXIS_FONT_SIZE}" text-anchor="start">${chart.valueAxis}</text>
      ${lines} ${bars}
      <text x="${plot.left + plot.width / 2}" y="${HEIGHT - 4}">
        ${chart.pointAxis}
      </text>
    </svg>
  </section>`;
}
