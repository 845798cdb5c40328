import { onTopic, type ProblemMaker } from './problem';

/** Each is: the rule, then its first and second parts as said of one case, each followed by its opposite. */
const RULES = [
  [
    'Whenever it rains, the oval is closed.',
    'it is raining',
    'it is not raining',
    'the oval is closed',
    'the oval is open',
  ],
  [
    'Every book with a red dot is a mystery.',
    'this book has a red dot',
    'this book has no red dot',
    'this book is a mystery',
    'this book is not a mystery',
  ],
  [
    'Whenever the oven is on, its light glows.',
    'the oven is on',
    'the oven is off',
    'the light is glowing',
    'the light is not glowing',
  ],
  [
    'Every express train stops at Central.',
    'this train is an express',
    'this train is not an express',
    'this train stops at Central',
    'this train does not stop at Central',
  ],
  [
    'All the ripe plums have been put in the basket.',
    'this plum is ripe',
    'this plum is not ripe',
    'this plum is in the basket',
    'this plum is not in the basket',
  ],
] as const;

const mustBeTrue: ProblemMaker = (random) => {
  const [rule, cause, noCause, effect, noEffect] = random.pick(RULES);
  return {
    stem: `“${rule}”\n\nIf this is true, which statement **must** also be true?`,
    answer: `If ${noEffect}, then ${noCause}.`,
    wrong: [`If ${effect}, then ${cause}.`, `If ${noCause}, then ${noEffect}.`, `If ${noCause}, then ${effect}.`],
    why: `Suppose ${noEffect}. It cannot be that ${cause}, because that would break the rule. The rule says nothing about what happens when ${noCause}.`,
  };
};

const whoseReasoning: ProblemMaker = (random) => {
  const [rule, cause, noCause, effect, noEffect] = random.pick(RULES);
  const forwards = {
    says: `We know ${cause}, so it must be that ${effect}.`,
    isSound: true,
    why: 'uses the rule as it is stated',
  };
  const fromAbsence = {
    says: `We know ${noEffect}, so it must be that ${noCause}.`,
    isSound: true,
    why: 'sees that anything else would break the rule',
  };
  const backwards = {
    says: `We know ${effect}, so it must be that ${cause}.`,
    isSound: false,
    why: 'runs the rule backwards, which does not follow',
  };
  const fromDenial = {
    says: `We know ${noCause}, so it must be that ${noEffect}.`,
    isSound: false,
    why: 'uses the rule on a case that it does not cover',
  };
  const [first, second] = random.shuffled([forwards, fromAbsence, backwards, fromDenial] as const);
  const verdicts = ['Neither speaker', 'The first speaker only', 'The second speaker only', 'Both speakers'];
  return {
    stem: `“${rule}”\n\n**First speaker:** “${first.says}”\n**Second speaker:** “${second.says}”\n\nThey are speaking on different days. If the rule at the top is true, whose reasoning is correct?`,
    answer: verdicts[Number(first.isSound) + 2 * Number(second.isSound)] ?? '',
    wrong: verdicts,
    why: `The first speaker ${first.why}. The second ${second.why}.`,
  };
};

const CLAIMS = [
  {
    claim: 'The canteen should open before school, because then more children would eat breakfast.',
    helps: 'Many children who miss breakfast arrive at school early.',
    harms: 'Children who miss breakfast nearly always arrive after the bell.',
    beside: ['The canteen was painted last year.', 'Toast is cheaper to make than pancakes.'],
    point: 'whether children who miss breakfast would be there to use the canteen',
  },
  {
    claim: 'The council should light the bike path, because then more people would ride home from work.',
    helps: 'Many workers say that only the dark stops them from riding.',
    harms: 'Most workers say that the steep hill, not the dark, stops them from riding.',
    beside: ['The path is four kilometres long.', 'The council also looks after the library.'],
    point: 'whether darkness is what keeps riders away',
  },
  {
    claim: 'The new fertiliser must be why the tomatoes in the back bed grew taller than those in the front bed.',
    helps: 'Both beds had the same soil, sun and water.',
    harms: 'The back bed gets three more hours of sun each day.',
    beside: ['The fertiliser comes in a green bag.', 'Tomatoes are used in many sauces.'],
    point: 'whether something other than the fertiliser could explain the difference',
  },
  {
    claim: 'Putting more bins in the park will reduce the litter there.',
    helps: 'Most of the litter is found beside bins that are already full.',
    harms: 'Most of the litter blows in from the shops across the road.',
    beside: ['The park is named after a river.', 'The bins are made in two colours.'],
    point: 'whether a lack of bins is the cause of the litter',
  },
];

const weighEvidence: ProblemMaker = (random) => {
  const { claim, helps, harms, beside, point } = random.pick(CLAIMS);
  const [verb, answer, opposite] = random.pick([
    ['strengthens', helps, harms],
    ['weakens', harms, helps],
  ] as const);
  return {
    stem: `“${claim}”\n\nWhich statement, if true, most **${verb}** this argument?`,
    answer,
    wrong: [opposite, ...beside],
    why: `The argument turns on ${point}. “${answer}” ${verb} it on just that point. One other choice pulls the opposite way, and two are beside the point.`,
  };
};

export const ARGUMENTS = [
  ...onTopic('Logic', [mustBeTrue, whoseReasoning]),
  ...onTopic('Weighing evidence', [weighEvidence]),
];
