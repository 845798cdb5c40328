import type { Passage } from './texts';

export const LAST_FERRY: Passage = {
  title: 'The Last Ferry',
  text: `The girl reached the wharf just as the ferry slid away. She set down her cello and watched the gap of black water widen.

“There’s another at nine,” said the ticket seller, without looking up. The concert began at eight.

She sat on the bench for a while. Then, because her fingers were cold and she had practised for eleven weeks, she undid the clasps. By the second page, the ticket seller had turned off his radio. By the last, two fishermen had let their lines go slack. It was not the hall, with its velvet seats. But nobody coughed, and she did not miss a note.`,
  questions: [
    [
      'Finding details',
      'Why is the nine o’clock ferry no use to the girl?',
      'The concert will have begun.',
      ['She has no ticket.', 'It does not carry cellos.', 'It goes to another wharf.'],
      'The concert began at eight, an hour before that ferry leaves.',
    ],
    [
      'Inference',
      '“She undid the clasps” tells us that she',
      'opened her cello case.',
      ['took off her coat.', 'untied a boat.', 'looked in her purse.'],
      'Next we hear of pages and notes, so she has taken out the cello.',
    ],
    [
      'Inference',
      'Why does the ticket seller turn off his radio?',
      'He wants to hear her play.',
      ['He is going home.', 'She has asked him to.', 'The ferry is coming.'],
      'At first he does not look up. Turning off the radio shows that she has won his attention.',
    ],
    [
      'Inference',
      'The fishermen’s slack lines suggest that they',
      'have forgotten about fishing.',
      ['have caught enough fish.', 'are annoyed by the noise.', 'are new to fishing.'],
      'Like the ticket seller, they have stopped what they were doing to listen.',
    ],
    [
      'Purpose and tone',
      'The girl’s feelings move from',
      'disappointment to quiet pride.',
      ['anger to embarrassment.', 'excitement to boredom.', 'fear to surprise.'],
      'She watches the ferry go, but ends by playing perfectly to people who listen.',
    ],
  ],
};

export const MANGROVES: Passage = {
  title: 'Trees That Stand in the Sea',
  text: `Salt water kills most trees, yet mangroves stand in it twice a day. Some kinds filter out the salt at their roots. Others push it out through their leaves, where it dries into crystals.

Mud is a second problem, since it holds almost no air. The grey mangrove sends up hundreds of pencil-like roots, which work like snorkels when the tide is out.

For years people dismissed mangrove swamps as wasteland and cleared them. Only when fish catches fell did many realise what had been lost: the tangled roots are a nursery, where young fish hide until they are big enough for open water.`,
  questions: [
    [
      'Finding details',
      'Why might a mangrove leaf taste salty?',
      'The tree gets rid of salt through it.',
      ['It is coated in mud.', 'Fish lay eggs on it.', 'It stores air for the roots.'],
      'The first paragraph says that some mangroves push salt out through their leaves.',
    ],
    [
      'Imagery',
      'The roots are compared to snorkels because they',
      'reach up to take in air.',
      ['are made of rubber.', 'keep out the salt.', 'help fish to swim.'],
      'The mud holds almost no air, so the roots rise above it, as a snorkel rises above water.',
    ],
    [
      'Vocabulary',
      '“Dismissed” is closest in meaning to',
      'thought little of.',
      ['sent home.', 'searched through.', 'were afraid of.'],
      'People called the swamps wasteland, so they saw no value in them.',
    ],
    [
      'Inference',
      'Why did fish catches fall?',
      'Young fish had fewer places to hide.',
      ['The water became too salty.', 'The tides had changed.', 'Roots tangled the nets.'],
      'Clearing the mangroves removed the nursery that protects young fish.',
    ],
    [
      'Purpose and tone',
      'The passage mainly explains',
      'how mangroves survive and why they matter.',
      ['how to plant mangroves.', 'why the sea is salty.', 'where to catch fish.'],
      'Two paragraphs are about survival, and the last is about the trees’ value.',
    ],
  ],
};

const LONG_GRASS: Passage = {
  title: 'Let the Grass Grow',
  text: `Every fortnight, our school pays to have the slope behind the library mown. Nobody plays there; it is too steep. I propose that we stop.

Last spring the mower broke down for six weeks. My class counted the insects on the slope and found nineteen kinds. On the oval, we found four.

Some will say that long grass looks neglected. That is a fair worry, but a neat border and a sign would show that it is deliberate. Let us try it for one year. If I am wrong, the mistake can be put right in an afternoon.`,
  questions: [
    [
      'Purpose and tone',
      'The writer’s main purpose is to',
      'persuade the school to leave the slope unmown.',
      ['complain about a broken mower.', 'explain how to count insects.', 'ask for a new playground.'],
      '“I propose that we stop” states the aim, and the rest supports it.',
    ],
    [
      'Text structure',
      'Why does the writer mention the oval?',
      'To compare mown grass with unmown grass',
      ['To show where children play', 'To say it should grow wild too', 'To show that it is too steep'],
      'Four kinds of insect on the oval, against nineteen on the slope, is the writer’s evidence.',
    ],
    [
      'Vocabulary',
      '“Deliberate” means',
      'done on purpose.',
      ['very slow.', 'easily damaged.', 'against the rules.'],
      'The border and sign would show that the long grass is planned, not forgotten.',
    ],
    [
      'Purpose and tone',
      'How does the writer treat people who disagree?',
      'With respect, offering a solution',
      ['By making fun of them', 'By ignoring them', 'By giving in to them'],
      'The writer calls it “a fair worry” and suggests a border and a sign.',
    ],
    [
      'Inference',
      'The last sentence suggests that the plan',
      'carries very little risk.',
      ['will probably fail.', 'must start this afternoon.', 'needs many helpers.'],
      'If it does not work, the slope can simply be mown again.',
    ],
  ],
};

export const REPAIR: Passage = {
  title: 'The Repair',
  text: `Grandfather laid the parts of the clock on a tea towel, in the order that he had removed them. The boy had offered to look up a video. Grandfather had pretended not to hear.

By lunch the clock was whole again, and silent. One small brass wheel remained on the towel.

“Spare,” said Grandfather.

The boy studied the ceiling. The kettle boiled and clicked off. At last Grandfather polished his glasses, for rather longer than they needed.

“This video of yours,” he said. “I suppose I had better check that they have got it right.”`,
  questions: [
    [
      'Inference',
      'Laying out the parts in order shows that Grandfather is trying to be',
      'careful.',
      ['quick.', 'secretive.', 'funny.'],
      'Keeping the order should help him to put the parts back correctly.',
    ],
    [
      'Finding details',
      'Why is the clock silent?',
      'A part has been left out.',
      ['It has been oiled.', 'It is wrapped in a towel.', 'It only chimes at lunch.'],
      'A brass wheel is still on the towel.',
    ],
    [
      'Inference',
      'The boy most likely studies the ceiling because he is',
      'trying not to say what he thinks.',
      ['looking for the wheel.', 'checking for a leak.', 'falling asleep.'],
      'He knows that the wheel is not spare, and politely stays quiet.',
    ],
    [
      'Inference',
      'What does Grandfather really mean at the end?',
      'He would like some help.',
      ['He thinks that the video is wrong.', 'He wants to make a video.', 'He has fixed the clock.'],
      'He asks for the video in a way that lets him keep his pride.',
    ],
    [
      'Purpose and tone',
      'The tone of the passage is',
      'gently humorous.',
      ['tense and alarming.', 'bitter.', 'sorrowful.'],
      'We are invited to smile at Grandfather’s pride, not to dislike him.',
    ],
  ],
};

export const BEES: Passage = {
  title: 'The Dance of the Bees',
  text: `A honeybee that finds good flowers cannot point to them, for the hive is dark. Instead she dances. She runs in a straight line across the comb, waggling her body, then circles back and repeats the run while other bees crowd close enough to touch her.

The angle of the run gives the direction of the flowers, measured from the sun. Its length gives the distance: the longer the waggle, the longer the flight. A rich find earns many repeats; a meagre one, few or none. In this way the hive sends most of its workers to the best food, though no bee is in charge.`,
  questions: [
    [
      'Inference',
      'Why do the other bees crowd close to the dancer?',
      'They must feel a dance that they cannot see.',
      ['They are keeping her warm.', 'They want to stop her.', 'They are hiding from the sun.'],
      'The hive is dark, so they follow the dance by touch.',
    ],
    [
      'Finding details',
      'A very short waggle would mean that the flowers are',
      'close by.',
      ['far away.', 'in the shade.', 'nearly finished.'],
      'The longer the waggle, the longer the flight, so a short one means a short flight.',
    ],
    [
      'Vocabulary',
      '“Meagre” means',
      'poor.',
      ['distant.', 'sweet.', 'new.'],
      'It is set against “rich”, and earns few repeats.',
    ],
    [
      'Text structure',
      'In “Its length gives the distance”, “Its” refers to the',
      'run.',
      ['sun.', 'hive.', 'flight.'],
      'The sentence before is about the angle of the run; this one is about the run’s length.',
    ],
    [
      'Purpose and tone',
      'What does the writer find remarkable in the last sentence?',
      'The hive makes good choices without a leader.',
      ['One bee gives all the orders.', 'Bees never make mistakes.', 'Most bees do no work.'],
      'The workers go to the best food “though no bee is in charge”.',
    ],
  ],
};

export const PROSE = [LAST_FERRY, MANGROVES, LONG_GRASS, REPAIR, BEES];
