import { HELPERS } from './core/geometry.js';
import { barChart, boxPlot, histogram, lineChart, pieChart } from './kinds/charts.js';
import { clock } from './kinds/clock.js';
import { barModel, fractionBars, fractionDiscs, fractionGrid } from './kinds/fractions.js';
import { graph } from './kinds/graph.js';
import { numberLine } from './kinds/numberLine.js';
import { division, operation } from './kinds/operations.js';
import { panels } from './kinds/panels.js';
import { plane } from './kinds/plane.js';
import { scratch } from './kinds/scratch.js';
import { signTable } from './kinds/signTable.js';
import { space } from './kinds/space.js';
import { tree } from './kinds/tree.js';
import { venn } from './kinds/venn.js';

/** What a chapter's figures.js receives. */
export const kit = {
  ...HELPERS,
  plane,
  graph,
  space,
  numberLine,
  fractionBars,
  fractionDiscs,
  fractionGrid,
  barModel,
  barChart,
  lineChart,
  histogram,
  pieChart,
  boxPlot,
  tree,
  venn,
  signTable,
  clock,
  operation,
  division,
  scratch,
  panels,
};
