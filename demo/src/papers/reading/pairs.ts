import { BEES, LAST_FERRY, MANGROVES, REPAIR } from './prose';
import type { Pair } from './texts';

export const PAIRS: Pair[] = [
  {
    extracts: [LAST_FERRY, REPAIR],
    comparisons: [
      [
        'Comparing texts',
        'What happens in **both** extracts?',
        'A plan goes wrong, and someone tries another way.',
        [
          'A child is scolded for being careless.',
          'A stranger offers some useful advice.',
          'Something valuable is lost for ever.',
        ],
        'The girl misses her concert and plays on the wharf. Grandfather’s repair fails and he turns to the video.',
      ],
      [
        'Comparing texts',
        'How are the ticket seller and Grandfather alike?',
        'Each takes little notice of a child at first, and later shows interest.',
        [
          'Each loses his temper with a child, and later says sorry.',
          'Each teaches a child a skill that he learnt long ago.',
          'Each makes a promise to a child, and then breaks it.',
        ],
        'The ticket seller does not look up, then turns off his radio. Grandfather pretends not to hear, then asks for the video.',
      ],
    ],
  },
  {
    extracts: [MANGROVES, BEES],
    comparisons: [
      [
        'Comparing texts',
        '**Both** extracts explain how a living thing',
        'overcomes a difficulty in the place where it lives.',
        [
          'defends itself against its enemies.',
          'sends messages to others of its kind.',
          'travels a long way to find its food.',
        ],
        'Mangroves cope with salt and airless mud, and bees with a dark hive. Only the bees send messages or travel.',
      ],
      [
        'Comparing texts',
        'Which of these is found in only **one** of the extracts?',
        'A mistake that people have made',
        ['Facts about the natural world', 'A description of how something works', 'More than one paragraph'],
        'People cleared the mangroves and lost fish. The extract about bees does not mention people.',
      ],
    ],
  },
];
