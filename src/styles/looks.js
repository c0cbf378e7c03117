/** The icon and tint of each kind of thing. */
export const themeLooks = {
  numbers: { icon: 'calculator-outline', tint: 'blue' },
  algebra: { icon: 'code-working-outline', tint: 'purple' },
  functions: { icon: 'trending-up-outline', tint: 'teal' },
  sequences: { icon: 'footsteps-outline', tint: 'orange' },
  analysis: { icon: 'infinite-outline', tint: 'blue' },
  geometry: { icon: 'shapes-outline', tint: 'green' },
  measures: { icon: 'speedometer-outline', tint: 'orange' },
  data_probability: { icon: 'bar-chart-outline', tint: 'purple' },
};

export const sectionLooks = {
  definition: { icon: 'book-outline', tint: 'blue' },
  method: { icon: 'list-outline', tint: 'purple' },
  example: { icon: 'create-outline', tint: 'green' },
  diagram: { icon: 'shapes-outline', tint: 'orange' },
};

const GRADE_TINTS = ['green', 'blue', 'orange', 'purple'];
export const tintOfGrade = ({ order }) => GRADE_TINTS[(order - 1) % GRADE_TINTS.length];

export const toolLooks = {
  'gcd-lcm': { icon: 'git-merge-outline', tint: 'blue' },
  'prime-factors': { icon: 'git-network-outline', tint: 'purple' },
  fractions: { icon: 'pie-chart-outline', tint: 'orange' },
  percentages: { icon: 'pricetag-outline', tint: 'green' },
  'cross-multiplication': { icon: 'shuffle-outline', tint: 'purple' },
  'mean-median': { icon: 'bar-chart-outline', tint: 'blue' },
  pythagoras: { icon: 'triangle-outline', tint: 'green' },
  equations: { icon: 'swap-horizontal-outline', tint: 'orange' },
  quadratic: { icon: 'analytics-outline', tint: 'blue' },
  units: { icon: 'scale-outline', tint: 'purple' },
};
