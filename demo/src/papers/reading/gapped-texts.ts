import type { GappedText } from './texts';

export const GAPPED_TEXTS: GappedText[] = [
  {
    title: 'The Cardboard Boat',
    text: `Every summer our town holds a race for cardboard boats. There are only two rules. [[1]] The second is that it must carry two people across the pool.

My cousin and I needed a very large box, so we tried the shop that sells fridges. [[2]] We thanked her and dragged the biggest one home.

Next we had to choose between a narrow boat and a wide one. A narrow one would be faster. [[3]] As neither of us fancied a swim, we chose wide.

Taping the joins soon used up three whole rolls. [[4]] Even that one ran out before we had reached the back corner, so we left a small gap and hoped.

On the day, we shot away from the wall and were soon in the lead. Then I felt something cold around my ankles. [[5]] I wished that we had bought a fifth roll.

We sank two metres from the finish, and climbed out expecting nothing but towels. [[6]] It was for the Best Sinking, and it stands on our bookshelf to this day.`,
    gaps: [
      [
        'The first is that a boat may be built from nothing but cardboard and tape.',
        'Two rules are promised, and the sentence after the gap gives “the second”.',
      ],
      [
        'The manager led us to a stack of empty ones and told us to take our pick.',
        '“Empty ones” are boxes, and the manager is the “her” whom the children thank.',
      ],
      [
        'However, it would also be far more likely to tip us out.',
        'This gives the drawback of a narrow boat, and explains the remark about a swim.',
      ],
      [
        'We had to spend our pocket money on a fourth.',
        'A fourth roll follows the first three, and is “that one” in the next sentence.',
      ],
      [
        'Water was pouring in through the corner that we had left unsealed.',
        'This explains the cold ankles, and the wish for more tape.',
      ],
      [
        'To our surprise, the judge handed us a trophy as well.',
        'The trophy comes “as well” as the towels, and is the “it” that stands on the bookshelf.',
      ],
    ],
    spare: 'Both of them had won the race the year before.',
  },
  {
    title: 'The Worm Farm',
    text: `Our class used to throw away a bucket of scraps every day. Then our teacher brought in a black tub and asked us to guess what lived inside. [[1]] In fact, it held a thousand worms.

The tub has two levels. The worms live and feed in the upper one. [[2]] We drain this liquid through a tap and pour it on the garden.

Worms will eat most scraps, but ours turned out to be fussy about a few. [[3]] We now put both of these in the ordinary compost instead.

They also dislike heat, as we learnt during one scorching week in February. [[4]] Since that move, they have stayed cool on even the hottest days.

To see whether the liquid really worked, we planted two rows of beans. [[5]] After a month, the first row was taller by a whole hand.

Now the other classes want farms too. Luckily, they will not have to buy any worms. [[6]] That leaves plenty to give every room a handful.`,
    gaps: [
      [
        'Most of us thought that it would be a lizard or a mouse.',
        'These are the guesses, which “In fact” then corrects.',
      ],
      [
        'Below it is a tray, where a dark juice slowly collects.',
        'This describes the second level, and the juice is “this liquid” in the next sentence.',
      ],
      [
        'Onion skins and orange peel, for example, were left untouched.',
        'These are the two scraps that “both of these” refers to.',
      ],
      [
        'We had to carry the tub from the sunny wall to a shady corner.',
        'Carrying the tub into the shade is “that move”.',
      ],
      [
        'One was given the worm juice, and the other only water.',
        '“One” and “the other” are the two rows, treated differently to make a fair test.',
      ],
      ['Ours have bred so quickly that their number has doubled.', 'This explains why there are worms to spare.'],
    ],
    spare: 'For this reason, we decided not to plant anything.',
  },
];
