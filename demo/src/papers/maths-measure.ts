import { graphId, GRAPHS, gridId, GRIDS } from './diagrams';
import { fraction } from './maths-number';
import { onTopic, withUnit, type ProblemMaker } from './problem';

export function timeOfDay(minutes: number): string {
  const hour = Math.floor(minutes / 60);
  return `${hour % 12 || 12}:${String(minutes % 60).padStart(2, '0')} ${hour < 12 ? 'am' : 'pm'}`;
}

const arrival: ProblemMaker = (random, scale) => {
  const [leaves, hours, minutes] = [
    5 * random.between(110, 140),
    random.between(1, 2 * scale),
    5 * random.between(5, 11),
  ];
  const arrives = leaves + 60 * hours + minutes;
  return {
    stem: `A ${random.pick(['train', 'coach', 'ferry'])} leaves at ${timeOfDay(leaves)}. The trip takes ${hours} h ${minutes} min. When does it arrive?`,
    answer: arrives,
    wrong: [arrives - 60, arrives + 10, arrives - 10, arrives + 60],
    why: `Adding ${hours} h gives ${timeOfDay(leaves + 60 * hours)}. Another ${minutes} min gives ${timeOfDay(arrives)}.`,
    show: timeOfDay,
  };
};

const fence: ProblemMaker = (random, scale) => {
  const width = random.between(3, 5 * scale);
  const length = width + random.between(2, 7);
  return {
    stem: `A rectangular ${random.pick(['garden', 'chicken run', 'sandpit'])} has an area of ${width * length} square metres and is ${length} m long. How long is a fence all the way around it?`,
    answer: 2 * (width + length),
    wrong: [width + length, 2 * length + width, 4 * length, 4 * width],
    why: `The width is ${width * length} ÷ ${length} = ${width} m. The perimeter is 2 × (${length} + ${width}) = ${2 * (width + length)} m.`,
    show: withUnit('m'),
  };
};

const jug: ProblemMaker = (random, scale) => {
  const [litres, cups, size] = [random.pick([2, 2.5, 3]), random.between(4, 7), 25 * random.between(5, 7 + 2 * scale)];
  const left = litres * 1000 - cups * size;
  return {
    stem: `A jug holds ${litres} L of juice. ${cups} cups of ${size} mL each are poured from it. How much is left in the jug?`,
    answer: left,
    wrong: [cups * size, left + size, left - 100, left + 100, left + 50],
    why: `${litres} L is ${litres * 1000} mL. The cups take ${cups} × ${size} = ${cups * size} mL, which leaves ${left} mL.`,
    show: withUnit('mL'),
  };
};

const posts: ProblemMaker = (random, scale) => {
  const [gap, gaps] = [random.between(2, 3 * scale), random.between(8, 15)];
  return {
    stem: `Trees are planted ${gap} m apart along one side of a straight path ${gap * gaps} m long, with a tree at each end. How many trees are there?`,
    answer: gaps + 1,
    wrong: [gaps, gaps - 1, gaps + 2, 2 * gaps],
    why: `There are ${gap * gaps} ÷ ${gap} = ${gaps} gaps. A row has one more tree than it has gaps, so there are ${gaps + 1}.`,
  };
};

const shadedGrid: ProblemMaker = (random) => {
  const rows = random.pick(GRIDS);
  const [squares, shaded] = [rows.join('').length, rows.join('').replaceAll('.', '').length];
  const [word, count] = random.pick([
    ['shaded', shaded],
    ['**not** shaded', squares - shaded],
  ] as const);
  return {
    stem: `![A grid of ${squares} equal squares, ${shaded} of them shaded](${gridId(rows)})\n\nWhat fraction of the grid is ${word}?`,
    answer: fraction(count, squares),
    wrong: [squares - count, count - 1, count + 1, count - 2, count + 2].map((top) => fraction(top, squares)),
    why: `${count} of the ${squares} squares are ${word}. In its simplest form, that is ${fraction(count, squares)}.`,
  };
};

const columnGraph: ProblemMaker = (random, scale) => {
  const heights = random.pick(GRAPHS);
  const step = random.between(2, 4 * scale);
  const [high, low] = [Math.max(...heights), Math.min(...heights)];
  return {
    stem: `The graph shows the birds seen at a pond on five days. It starts at 0, and each grid line stands for ${step} more birds.\n\n![Five columns, ${heights.join(', ')} grid lines high](${graphId(heights)})\n\nHow many more birds were seen on the busiest day than on the quietest?`,
    answer: (high - low) * step,
    wrong: [high - low, high * step, (high + low) * step, (high - low - 1) * step],
    why: `The tallest column shows ${high} × ${step} = ${high * step} and the shortest ${low} × ${step} = ${low * step}. The difference is ${(high - low) * step}.`,
  };
};

const counters: ProblemMaker = (random) => {
  const [red, blue, green] = random.shuffled([2, 3, 4, 5, 7] as const);
  const total = red + blue + green;
  return {
    stem: `A bag holds ${red} red, ${blue} blue and ${green} green counters. One is taken without looking. What is the chance that it is **not** red?`,
    answer: fraction(blue + green, total),
    wrong: [
      fraction(red, total),
      fraction(blue, total),
      fraction(green, total),
      fraction(1, 3),
      fraction(2, 3),
      fraction(total - 1, total),
      fraction(1, total),
    ],
    why: `${blue} + ${green} = ${blue + green} of the ${total} counters are not red, so the chance is ${fraction(blue + green, total)}.`,
  };
};

const anglesOnLine: ProblemMaker = (random) => {
  const equal = 5 * random.between(5, 11);
  const third = 180 - 2 * equal;
  return {
    stem: `Three angles together make a straight line. One is \\(${third}^\\circ\\) and the other two are equal. What is the size of each of the other two?`,
    answer: equal,
    wrong: [2 * equal, equal + 90, third / 2, equal + 10, equal - 10],
    why: `A straight line is 180°. That leaves 180° − ${third}° = ${2 * equal}° to share equally, so each is ${equal}°.`,
    show: (degrees) => `${degrees}°`,
  };
};

const cubes: ProblemMaker = (random, scale) => {
  const [length, width, height] = [
    random.between(4, 4 + 2 * scale),
    random.between(3, 4),
    random.between(3, 3 + scale),
  ];
  const layer = length * width;
  return {
    stem: `A box fits exactly ${length} cubes along its length, ${width} across and ${height} high. Only the bottom layer has been packed. How many more cubes will fill the box?`,
    answer: layer * (height - 1),
    wrong: [layer * height, layer, layer * height - length, length + width + height],
    why: `Each layer takes ${length} × ${width} = ${layer} cubes. There are ${height - 1} layers to go, which take ${layer * (height - 1)}.`,
  };
};

export const MEASURE_PROBLEMS = [
  ...onTopic('Measurement', [arrival, fence, jug, posts]),
  ...onTopic('Fractions and ratios', [shadedGrid]),
  ...onTopic('Chance and data', [columnGraph, counters]),
  ...onTopic('Geometry', [anglesOnLine, cubes]),
];
