import type { Passage } from './texts';

const SOUTHERLY: Passage = {
  title: 'Southerly',
  text: `All day the town lay flat and still,
    a dog too hot to bark.
The tar went soft on Station Hill;
    we waited for the dark.

Then someone’s gate began to knock,
    the gum leaves turned to hear,
and doors flew wide along the block
    to shout, “It’s here! It’s here!”`,
  questions: [
    [
      'Inference',
      'What arrives in the second verse?',
      'A cool wind',
      ['A train', 'A visitor', 'A bushfire'],
      'The title names a wind, and it moves the gate and the leaves.',
    ],
    [
      'Imagery',
      'The town is compared to a dog to show that it is',
      'worn out by the heat.',
      ['loyal and friendly.', 'likely to bite.', 'small and noisy.'],
      'The dog is “too hot to bark”, and the town lies “flat and still”.',
    ],
    [
      'Inference',
      'Why do the people wait for the dark?',
      'They hope that it will be cooler.',
      ['They want to see the stars.', 'They are hiding.', 'The road is closed by day.'],
      'The whole first verse is about the heat of the day.',
    ],
    [
      'Imagery',
      'Which words treat a thing as if it were a person?',
      '“the gum leaves turned to hear”',
      ['“The tar went soft”', '“we waited for the dark”', '“along the block”'],
      'Leaves cannot listen. Giving them a human action is personification.',
    ],
    [
      'Purpose and tone',
      'The mood changes from',
      'weary to joyful.',
      ['calm to terrified.', 'playful to serious.', 'proud to ashamed.'],
      'Stillness and waiting give way to open doors and glad shouts.',
    ],
    [
      'Text structure',
      'How does the second verse differ from the first?',
      'It is full of sound and movement.',
      ['It does not rhyme.', 'It is set in another town.', 'It looks back to the morning.'],
      'The first verse is still and silent. In the second, a gate knocks, leaves turn and doors fly wide.',
    ],
  ],
};

const CICADA: Passage = {
  title: 'Cicada',
  text: `For seven years I kept the dark,
    a lodger under the lawn,
with a root to sip and a roof of clay
    and never a hint of dawn.

Last night I climbed the paling fence
    and split my coat in two.
I left it gripping the wood, still shaped
    like someone I once knew.

So pardon me if I am loud
    and will not wait my turn:
I’ve seven years of things to say
    and one short summer to burn.`,
  questions: [
    [
      'Finding details',
      'Where has the speaker spent most of its life?',
      'Under the ground',
      ['On a fence', 'In a treetop', 'Inside a roof'],
      'It lived for seven years “under the lawn”, with clay above it.',
    ],
    [
      'Imagery',
      'The “coat” in the second verse is',
      'the cicada’s old skin.',
      ['a layer of paint.', 'a fallen leaf.', 'the darkness of night.'],
      'It splits open and is left on the fence, still in the shape of its owner.',
    ],
    [
      'Inference',
      'Who is “someone I once knew”?',
      'The speaker’s younger self',
      ['The owner of the lawn', 'A hungry bird', 'The builder of the fence'],
      'The empty coat keeps the shape that the speaker had until last night.',
    ],
    [
      'Inference',
      'Why is the speaker so loud?',
      'It has much to say and little time.',
      ['It is frightened of the light.', 'It has hurt itself climbing.', 'It wants its coat back.'],
      'It has “seven years of things to say” and only “one short summer”.',
    ],
    [
      'Vocabulary',
      'In the last line, “burn” is closest in meaning to',
      'use up.',
      ['cook.', 'sting.', 'hide from.'],
      'The summer is all the time that the speaker has left to spend.',
    ],
    [
      'Purpose and tone',
      'The speaker says “pardon me” in a way that is',
      'cheeky, since it means to carry on.',
      ['ashamed, since it has been caught.', 'timid, since it fears the others.', 'puzzled, since it did not hear.'],
      'In the same breath it says that it “will not wait my turn”, so it is not really sorry.',
    ],
  ],
};

export const POEMS = [SOUTHERLY, CICADA];
