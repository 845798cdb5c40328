import type { ExtractSet } from './texts';

export const EXTRACT_SETS: ExtractSet[] = [
  {
    extracts: {
      A: 'I found the unicycle at a garage sale and paid for it with my own birthday money. Nobody I knew could ride one, so I worked it out alone, inching along the back fence. I gave myself a weekend. It took five months. These days I ride it to the shops, and I have to admit that I love it when people stare.',
      B: 'My grandmother has never written down a recipe, so I learnt to make her flatbread by standing at her elbow and copying her hands. One day I forgot about a batch, and it baked as crisp as a cracker. Everyone liked it so much that we now make it that way on purpose.',
      C: 'I did not want swimming lessons; my parents booked them without asking. Deep water terrified me, and it did not help that everyone else in the group was half my age. Then the instructor showed me how to lie back and float, and the fear let go. Next year I hope to train as a junior lifesaver.',
      D: 'When a deaf girl joined our netball team, I began learning to sign so that we could talk. I practise for ten minutes every morning, without fail, in front of the mirror. I had assumed that only the hands mattered, and was amazed to find how much is said with the face. Now I am passing on what I know to the rest of the team.',
    },
    statements: [
      [
        'took far longer to learn than expected',
        'A',
        'The writer allowed a weekend for the unicycle, and needed five months.',
      ],
      [
        'made a mistake that turned out well',
        'B',
        'The forgotten batch was so popular that it is now made on purpose.',
      ],
      ['was unwilling to begin', 'C', 'The writer “did not want swimming lessons”.'],
      ['keeps to a daily routine', 'D', 'The writer practises “every morning, without fail”.'],
      ['admits to enjoying being watched', 'A', 'The writer loves it “when people stare”.'],
      [
        'learnt from a member of the family',
        'B',
        'The writer copied a grandmother’s hands. The parents in Extract C only booked the lessons.',
      ],
      [
        'felt awkward about being older than the other learners',
        'C',
        'It “did not help” that the rest of the group was half the writer’s age.',
      ],
      ['has begun to teach other people', 'D', 'The writer is “passing on” the signs to the team.'],
      ['bought something second-hand', 'A', 'The unicycle came from a garage sale.'],
      ['names a goal for the future', 'C', 'The writer hopes to train as a junior lifesaver next year.'],
    ],
  },
  {
    extracts: {
      A: 'The rock platform can be reached only at low tide, so my aunt and I check the chart before we set out. No two visits are alike, because the sea rearranges everything overnight. I carry a notebook, and draw each creature that I find. My one rule is to put every stone back exactly as it lay.',
      B: 'Nobody knows about the hollow inside our hedge, and I mean to keep it that way. I stumbled into it while hunting for a cricket ball. It is green and utterly quiet in there. Sadly, I am growing so quickly that I doubt I will fit through the gap next summer.',
      C: 'Most people complain about the din of the market, but the shouting and clattering are just what I like. It is open every day, and I drop in whenever I please. If I stack the mangoes on my uncle’s stall, he gives me two dollars and the ripest one. All the other stallholders greet me by name.',
      D: 'When we moved back to the family farm, I thought that the dam was the ugliest place on earth: bare clay and brown water. Then we spent three winters planting reeds and wattles around it, and now there is nowhere I would rather be. Dad caught yabbies there when he was my age, and he says that he hardly recognises it.',
    },
    statements: [
      ['can visit the place only at certain times', 'A', 'The platform “can be reached only at low tide”.'],
      ['keeps the place a secret', 'B', 'Nobody knows about the hollow, and the writer means “to keep it that way”.'],
      [
        'enjoys something that many people dislike',
        'C',
        'Most people complain about the noise, which is just what the writer likes.',
      ],
      [
        'has come to love a place that once seemed unattractive',
        'D',
        'The dam was “the ugliest place on earth”, and is now the writer’s favourite.',
      ],
      ['makes a record of what is there', 'A', 'The writer draws each creature in a notebook.'],
      ['discovered the place by accident', 'B', 'The writer “stumbled into it” while looking for a ball.'],
      ['is sometimes paid for helping', 'C', 'Stacking the mangoes earns two dollars and a mango.'],
      ['mentions a relative’s childhood', 'D', 'Dad caught yabbies at the dam when he was the writer’s age.'],
      ['expects to be unable to visit before long', 'B', 'The writer will soon be too big for the gap in the hedge.'],
      [
        'has worked for years to improve the place',
        'D',
        'The family “spent three winters planting reeds and wattles”.',
      ],
    ],
  },
];
