import type { Cloze } from './texts';

export const CLOZES: Cloze[] = [
  {
    title: 'The Street Library',
    text: `Last winter, our neighbour came [[1]] an old kitchen cupboard that somebody had left on the footpath. Most people would have walked past, but she can never [[2]] the chance to mend something. She gave it a tin roof to [[3]] the rain from getting in, fixed it to her fence and filled it with books.

There was only one rule: anyone who took a book had to leave another in its [[4]]. At first the street [[5]] very little attention. [[6]], once a set of comics appeared on the top shelf, the news travelled fast. These days the cupboard is [[7]] full that its door will hardly close, and our neighbour is keeping an [[8]] out for a wardrobe.`,
    gaps: [
      ['across', ['between', 'among', 'beyond'], 'To “come across” something is to find it by chance.'],
      ['resist', ['prevent', 'object', 'disagree'], 'Someone who cannot “resist” a chance always takes it.'],
      [
        'prevent',
        ['avoid', 'refuse', 'protect'],
        'We “prevent” something “from” happening. It is the books, not the rain, that are protected.',
      ],
      ['place', ['room', 'area', 'point'], '“In its place” means instead of it.'],
      ['paid', ['spent', 'made', 'cost'], 'The usual phrase is to “pay attention”.'],
      [
        'However',
        ['Therefore', 'Similarly', 'For example'],
        'The news travelling fast is a contrast with the lack of interest at first.',
      ],
      ['so', ['such', 'too', 'very'], 'Only “so” pairs with “full that” to introduce a result.'],
      ['eye', ['arm', 'elbow', 'idea'], 'To “keep an eye out” for something is to watch for it.'],
    ],
  },
  {
    title: 'Counting Frogs',
    text: `Frogs are much easier to hear than to see, so the people who count them [[1]] on their ears. Each kind has a call of its own. One sounds like a dripping tap, while another could easily be [[2]] for a creaking gate. With practice, a listener can tell them [[3]] even when a whole pond is calling at once.

The counting takes [[4]] after dark, usually following rain. [[5]] the work is often cold and muddy, there is no [[6]] of helpers: on most nights, more turn up than are needed. Their records matter because frogs have thin skin, which makes them very [[7]] to pollution. A pond that falls silent may be the first [[8]] that something is wrong with the water.`,
    gaps: [
      [
        'rely',
        ['require', 'believe', 'need'],
        'To “rely on” something is to depend on it. The other words do not go with “on”.',
      ],
      [
        'mistaken',
        ['misled', 'misplaced', 'mistreated'],
        'One thing is “mistaken for” another when the two are alike.',
      ],
      ['apart', ['aside', 'away', 'across'], 'To “tell things apart” is to know which is which.'],
      ['place', ['part', 'hold', 'care'], '“Takes place” means happens.'],
      [
        'Although',
        ['Because', 'Despite', 'Unless'],
        'Helpers come in spite of the cold and mud. “Despite” has that sense, but cannot come before “the work is”.',
      ],
      ['shortage', ['supply', 'crowd', 'group'], 'More helpers turn up than are needed, so there is no lack of them.'],
      ['sensitive', ['sensible', 'sentimental', 'senseless'], '“Sensitive to” means easily affected by.'],
      ['sign', ['sight', 'scene', 'view'], 'A “sign” that something is wrong is a clue or a warning.'],
    ],
  },
];
