import { range } from '../random';
import { dollars, onTopic, withUnit, type ProblemMaker } from './problem';

const commonFactor = (a: number, b: number): number => (b === 0 ? a : commonFactor(b, a % b));

export function fraction(top: number, bottom: number): string {
  const factor = commonFactor(top, bottom);
  return `\\(\\frac{${top / factor}}{${bottom / factor}}\\)`;
}

const change: ProblemMaker = (random, scale) => {
  const [first, second] = random.shuffled(['notebooks', 'torches', 'kites', 'puzzles', 'paint sets'] as const);
  const [count, price, otherPrice] = [random.between(3, 5), random.between(3, 6 * scale), random.between(4, 8 * scale)];
  const [note, spent] = [50 * scale, count * price + 2 * otherPrice];
  return {
    stem: `A club buys ${count} ${first} at $${price} each and 2 ${second} at $${otherPrice} each. How much change is there from $${note}?`,
    answer: note - spent,
    wrong: [spent, note - spent + otherPrice, note - price - otherPrice, note - count * price],
    why: `The cost is ${count} × $${price} + 2 × $${otherPrice} = $${spent}. The change is $${note} − $${spent} = $${note - spent}.`,
    show: dollars,
  };
};

const fractionLeft: ProblemMaker = (random, scale) => {
  const [top, bottom] = random.pick([
    [3, 4],
    [2, 5],
    [3, 8],
    [5, 6],
    [3, 10],
  ] as const);
  const part = random.between(6, 14 * scale);
  const [whole, used] = [part * bottom, part * top];
  const [holder, things, verb] = random.pick([
    ['A nursery', 'seedlings', 'sells'],
    ['A library', 'comics', 'lends'],
    ['A bakery', 'rolls', 'sells'],
  ] as const);
  return {
    stem: `${holder} has ${whole} ${things}. It ${verb} ${fraction(top, bottom)} of them. How many are **left**?`,
    answer: whole - used,
    wrong: [used, whole - part, part, whole - top * bottom],
    why: `${fraction(1, bottom)} of ${whole} is ${part}, so it ${verb} ${top} × ${part} = ${used}. That leaves ${whole} − ${used} = ${whole - used}.`,
  };
};

const workBackwards: ProblemMaker = (random, scale) => {
  const [start, times] = [random.between(5, 12 * scale), random.between(3, 7)];
  const added = times * random.between(2, 5);
  const result = start * times + added;
  return {
    stem: `I think of a number, multiply it by ${times} and then add ${added}. The result is ${result}. What is my number?`,
    answer: start,
    wrong: [(result + added) / times, result / times, result - added, result / times - added],
    why: `Undo the steps, last one first: ${result} − ${added} = ${result - added}, and ${result - added} ÷ ${times} = ${start}.`,
  };
};

const farTerm: ProblemMaker = (random, scale) => {
  const [first, step, place] = [random.between(2, 15), random.between(3, 5 + 2 * scale), random.between(9, 12 * scale)];
  const answer = first + (place - 1) * step;
  return {
    stem: `A pattern goes up by the same amount each time:\n\n${range(0, 3)
      .map((n) => first + n * step)
      .join(', ')}, …\n\nWhat is number ${place} in the pattern?`,
    answer,
    wrong: [answer + step, place * step, answer - step, (place - 1) * step],
    why: `From the first number to number ${place} there are ${place - 1} steps of ${step}: ${first} + ${place - 1} × ${step} = ${answer}.`,
  };
};

const enoughTrips: ProblemMaker = (random, scale) => {
  const [seats, full] = [random.between(6, 12 * scale), random.between(5, 11)];
  const over = random.between(1, seats - 1);
  const vehicle = random.pick(['boat', 'cable car', 'minibus']);
  return {
    stem: `Each ${vehicle} trip can carry ${seats} passengers. What is the smallest number of trips needed to carry ${seats * full + over} passengers?`,
    answer: full + 1,
    wrong: [full, over, full + over, full + 2],
    why: `${full} full trips carry ${seats * full}, with ${over} still waiting. One more trip is needed, making ${full + 1}.`,
  };
};

const unequalShares: ProblemMaker = (random, scale) => {
  const [small, gap] = [random.between(11, 30 * scale), 2 * random.between(3, 9)];
  const things = random.pick(['marbles', 'shells', 'buttons', 'stamps']);
  const total = 2 * small + gap;
  return {
    stem: `Two jars hold ${total} ${things} altogether. The big jar holds ${gap} more than the small jar. How many are in the big jar?`,
    answer: small + gap,
    wrong: [total / 2 + gap, small, total / 2, total - gap],
    why: `Set the extra ${gap} aside, and the other ${2 * small} split evenly, ${small} to a jar. The big jar holds ${small} + ${gap} = ${small + gap}.`,
  };
};

const flashTogether: ProblemMaker = (random) => {
  const [a, b] = random.pick([
    [4, 6],
    [6, 8],
    [6, 9],
    [8, 12],
    [10, 15],
    [9, 12],
    [12, 15],
    [4, 10],
  ] as const);
  const answer = (a * b) / commonFactor(a, b);
  return {
    stem: `One harbour light flashes every ${a} seconds and another every ${b} seconds. They have just flashed together. How long is it until they next flash together?`,
    answer,
    wrong: [a * b, a + b, 2 * b, commonFactor(a, b)],
    why: `Count in ${b}s until you reach a multiple of ${a}: ${range(1, answer / b)
      .map((n) => n * b)
      .join(', ')}. So it is ${answer} seconds.`,
    show: withUnit('seconds'),
  };
};

const missingNumber: ProblemMaker = (random, scale) => {
  const [a, b, missing] = [random.between(3, 9), random.between(6, 9 * scale), random.between(4, 12)];
  const total = a * missing + 2 * b;
  return {
    stem: `What number goes in the box?\n\n\\(${a} \\times \\square + ${b} = ${total} - ${b}\\)`,
    answer: missing,
    wrong: [a * missing, total / a, missing + a, total - b],
    why: `The right side is ${total - b}. Taking away ${b} leaves \\(${a} \\times \\square = ${a * missing}\\), so the box holds ${missing}.`,
  };
};

const recipe: ProblemMaker = (random, scale) => {
  const [serves, wanted] = random.pick([
    [4, 6],
    [4, 10],
    [6, 9],
    [6, 15],
    [8, 12],
  ] as const);
  const each = 5 * random.between(4, 8 * scale);
  const food = random.pick(['flour', 'rice', 'oats']);
  return {
    stem: `A recipe for ${serves} people uses ${serves * each} g of ${food}. How much is needed for ${wanted} people?`,
    answer: wanted * each,
    wrong: [(wanted - serves) * each, 2 * serves * each, (wanted + serves) * each, (wanted - 1) * each],
    why: `One person needs ${serves * each} ÷ ${serves} = ${each} g, so ${wanted} people need ${wanted} × ${each} = ${wanted * each} g.`,
    show: withUnit('g'),
  };
};

export const NUMBER_PROBLEMS = [
  ...onTopic('Whole numbers', [change, enoughTrips, flashTogether]),
  ...onTopic('Fractions and ratios', [fractionLeft, recipe]),
  ...onTopic('Patterns and algebra', [workBackwards, farTerm, unequalShares, missingNumber]),
];
