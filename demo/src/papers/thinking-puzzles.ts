import { inTurn, range } from '../random';
import { timeOfDay } from './maths-measure';
import { dollars, onTopic, type ProblemMaker } from './problem';

const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const POINTS = ['north', 'east', 'south', 'west'];
const PLACES = ['first', 'second', 'third', 'fourth'];

const finishingOrder: ProblemMaker = (random) => {
  const order = random.shuffled(['Red', 'Blue', 'Green', 'Gold'] as const);
  const [a, b, c, d] = order;
  const clues = random.shuffled([
    `${b} finished ahead of ${c}.`,
    `${d} finished behind ${c}.`,
    `${b} finished behind ${a}.`,
  ]);
  const place = random.between(1, 2);
  return {
    stem: `Four teams ran a ${random.pick(['relay', 'sack race', 'cross-country race'])}, with no ties.\n\n- ${clues.join('\n- ')}\n\nWhich team came ${PLACES[place]}?`,
    answer: inTurn(order, place),
    wrong: [...order],
    why: `Chain the clues together: ${a} beat ${b}, ${b} beat ${c}, and ${c} beat ${d}. So ${order[place]} came ${PLACES[place]}.`,
  };
};

const dayAhead: ProblemMaker = (random, scale) => {
  const [today, weeks, extra] = [random.between(1, 6), random.between(2, 5 * scale), random.between(1, 6)];
  return {
    stem: `Yesterday was ${DAYS[today - 1]}. The ${random.pick(['school fair', 'swimming carnival', 'concert'])} is ${7 * weeks + extra} days after today. On which day is it?`,
    answer: inTurn(DAYS, today + extra),
    wrong: [-1, 1, 2].map((by) => inTurn(DAYS, today + extra + by)),
    why: `Today is ${DAYS[today]}, and so is the day ${7 * weeks} days from now. Counting on ${extra} more gives ${inTurn(DAYS, today + extra)}.`,
  };
};

const shiftCode: ProblemMaker = (random, scale) => {
  const [example, word] = random.shuffled(['FERN', 'GOLD', 'MILK', 'DESK', 'LION', 'SHED', 'ROPE', 'FROG'] as const);
  const shift = random.between(2, 2 + scale);
  const moved = (text: string, by: number): string =>
    text.replace(/./g, (letter) => String.fromCharCode(letter.charCodeAt(0) + by));
  return {
    stem: `In a code, ${example} is written as ${moved(example, shift)}. How is ${word} written in the same code?`,
    answer: moved(word, shift),
    wrong: [
      moved(word, shift - 1),
      moved(word, shift + 1),
      moved(word.slice(0, 2), shift) + moved(word.slice(2), shift - 1),
    ],
    why: `Each letter moves ${shift} places on in the alphabet, so ${word} becomes ${moved(word, shift)}.`,
  };
};

const neither: ProblemMaker = (random, scale) => {
  const [a, b] = random.shuffled(['chess', 'netball', 'soccer', 'tennis', 'hockey'] as const);
  const [onlyA, onlyB, both, none] = [
    random.between(4, 8 * scale),
    random.between(3, 7),
    random.between(2, 6),
    random.between(3, 9),
  ];
  const players = onlyA + onlyB + both;
  return {
    stem: `In a group of ${players + none} children, ${onlyA + both} play ${a} and ${onlyB + both} play ${b}. ${both} of these children play both. How many play neither?`,
    answer: none,
    wrong: [none - both, none + both, both],
    why: `Adding ${onlyA + both} and ${onlyB + both} counts ${both} children twice, so ${players} play at least one. That leaves ${none}.`,
  };
};

const turns: ProblemMaker = (random, scale) => {
  const start = random.between(0, 3);
  const moves = range(1, 2 + scale).map(() =>
    random.pick([
      ['a quarter turn right', 1],
      ['a half turn', 2],
      ['a quarter turn left', 3],
    ] as const),
  );
  let facing = start;
  const path = moves.map(([, quarters]) => inTurn(POINTS, (facing += quarters)));
  return {
    stem: `A robot faces ${POINTS[start]}. It makes ${moves.map(([words]) => words).join(', then ')}. Which way does it face now?`,
    answer: inTurn(POINTS, facing),
    wrong: POINTS,
    why: `Take one turn at a time. It faces ${path.join(', then ')}.`,
  };
};

const swaps: ProblemMaker = (random) => {
  const [big, middle, small] = random.shuffled(['badges', 'stickers', 'marbles', 'cards'] as const);
  const [first, second, lots] = [random.between(3, 5), random.between(2, 6), random.between(2, 4)];
  return {
    stem: `At a swap stall, 2 ${big} are worth ${2 * first} ${middle}, and 3 ${middle} are worth ${3 * second} ${small}. How many ${small} are ${lots + 1} ${big} worth?`,
    answer: (lots + 1) * first * second,
    wrong: [(lots + 1) * first, first * second, (lots + 1) * (first + second), 2 * (lots + 1) * first * second],
    why: `${lots + 1} ${big} are worth ${lots + 1} × ${first} = ${(lots + 1) * first} ${middle}. Each of those is worth ${second} ${small}, making ${(lots + 1) * first * second}.`,
  };
};

const worstLuck: ProblemMaker = (random, scale) => {
  const [black, white, grey] = [random.between(4, 6 * scale), random.between(4, 9), random.between(3, 8)];
  return {
    stem: `A drawer holds ${black} black, ${white} white and ${grey} grey socks. In the dark, what is the smallest number of socks you must take to be **sure** of having two grey ones?`,
    answer: black + white + 2,
    wrong: [4, black + white + 1, black + white + grey],
    why: `With the worst luck you take all ${black + white} black and white socks first. The next two must be grey, making ${black + white + 2}.`,
  };
};

const cheapestTickets: ProblemMaker = (random, scale) => {
  const [child, extra, children] = [random.between(6, 7 * scale), random.between(4, 8), random.between(3, 5)];
  const [adult, saving] = [child + extra, random.between(3, 5)];
  const family = 2 * adult + 2 * child - saving;
  const answer = family + (children - 2) * child;
  return {
    stem: `| Ticket | Price |\n| --- | --- |\n| Adult | $${adult} |\n| Child | $${child} |\n| Family (2 adults, 2 children) | $${family} |\n\nWhat is the least that 2 adults and ${children} children can pay to visit the ${random.pick(['zoo', 'aquarium', 'museum'])}?`,
    answer,
    wrong: [answer + saving, family, answer + child],
    why: `A family ticket saves $${saving} on four single tickets. Add ${children - 2} × $${child} for the remaining places, making $${answer}.`,
    show: dollars,
  };
};

const latestBus: ProblemMaker = (random) => {
  const [first, every, ride, walk] = [7 * 60, random.pick([15, 20]), random.between(22, 34), random.between(6, 9)];
  const bus = first + every * random.between(3, 5);
  const due = 5 * Math.ceil((bus + ride + walk + 1) / 5);
  return {
    stem: `Buses leave every ${every} minutes from ${timeOfDay(first)}. The ride takes ${ride} minutes, and then it is ${walk} minutes' walk to the pool. Which is the latest bus that gets a swimmer there by ${timeOfDay(due)}?`,
    answer: bus,
    wrong: random
      .pick([
        [1, -1, 2],
        [1, -1, -2],
        [-1, -2, -3],
      ])
      .map((buses) => bus + buses * every),
    why: `The trip takes ${ride + walk} minutes, so the swimmer must leave by ${timeOfDay(due - ride - walk)}. The last bus by then is at ${timeOfDay(bus)}.`,
    show: timeOfDay,
  };
};

const roundRobin: ProblemMaker = (random, scale) => {
  const teams = random.between(4, 5 + 2 * scale);
  const games = (teams * (teams - 1)) / 2;
  return {
    stem: `In a ${random.pick(['handball', 'debating', 'table tennis'])} contest, each of ${teams} teams meets every other team once. How many matches are there?`,
    answer: games,
    wrong: [2 * games, games + teams, teams - 1],
    why: `Each team has ${teams - 1} matches. ${teams} × ${teams - 1} counts every match twice, so there are ${games}.`,
  };
};

export const PUZZLES = [
  ...onTopic('Logic', [finishingOrder]),
  ...onTopic('Days and timetables', [dayAhead, latestBus]),
  ...onTopic('Codes and directions', [shiftCode, turns]),
  ...onTopic('Counting cases', [neither, worstLuck, roundRobin]),
  ...onTopic('Prices and swaps', [swaps, cheapestTickets]),
];
