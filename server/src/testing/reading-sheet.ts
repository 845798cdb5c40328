import Papa from 'papaparse';

const paragraphs = (...lines) => lines.join('\n\n');

const FERRY = paragraphs(
  'The ferry left at six, before the sun had cleared the ridge, and Nell stood at the rail with her grandfather’s tin under her arm. She had promised not to open it until the far bank. The promise had seemed easy in the kitchen.',
  'The river was wider than it looked from the house. Halfway over, the engine coughed twice and stopped, and the silence came across the water like a lid being lowered. The ferryman said a word that Nell pretended not to hear, and disappeared below with a spanner.',
  'Nobody else seemed worried. A woman went on counting her crates of beans. Two shearers slept against their swags, hats over their faces. Only the kelpie noticed that the willows on the bank had begun to slide slowly upstream.',
  'Nell sat on a coil of rope and put the tin on her knees. It was lighter than money and heavier than letters. When she tilted it, something rolled from one end to the other, paused, and rolled back. She tilted it eleven times.',
  '“You could just look,” said the bean woman, without turning round. “Or you could wait, and have it twice: once wondering and once knowing.” Nell thought that this was exactly the sort of thing that people said when it was not their tin.',
  'Still, she took her thumb off the catch. She watched a pelican come down on the brown water, feet first, like someone trying a cold bath. She counted the crates herself, and made it one more than the woman had.',
  'When the engine caught at last, the shearers woke and asked whether they had missed anything. The bank came up, all reeds and dragonflies. Nell was the last one off, and she walked as far as the second gate before she remembered that she was allowed.',
);
const BRIDGE = paragraphs(
  'For ninety years the only way over the river was by ferry. It carried twelve passengers and one cart, and it did not run in floods, in fog or on the ferryman’s birthday. A doctor called to the far bank might wait two hours.',
  'The bridge changed that in a single morning. It took four years to build, and its nine piers go down through thirty metres of mud to rest on rock. On the day that it opened, the whole town walked across, turned round and walked back.',
  'The gains are easy to count. Milk now reaches the factory while it is still cold. Children from the far bank go to the high school and come home the same day. The crossing, which once took forty minutes, takes forty seconds.',
  'The losses are harder to put in a table. The tea room by the landing closed within a year, since nobody had to wait there. Farmers who had swapped news and seed on the deck now passed each other at speed, lifting one finger from the wheel.',
  'Few people would take the bridge down. Yet when volunteers restored the old ferry for Sunday trips, the tickets sold out in a day. Most went to people who had spent their lives complaining about it.',
  'Planners have a name for what the ferry supplied by accident: a meeting place. They now try to build such places on purpose, with benches and shade. It turns out to be difficult to make people linger when they are free to leave.',
);
const CLOZE = paragraphs(
  'The lyrebird is a shy bird, more often heard than [[15]]. It spends its days on the forest floor, [[16]] through fallen leaves for grubs. In a year, one bird can turn over enough soil to fill several trucks.',
  'In winter the male clears a low mound and begins to sing. His song is largely [[17]] from other birds, and the copies are so [[18]] that even the owners are fooled. A whipbird may answer him for minutes on end.',
  'Young males learn by listening to older ones, [[19]] than to the birds that they imitate. A song can therefore be handed [[20]] for generations, long after the first singer has left the valley.',
  'Scientists once [[21]] that only the males sang. We now know that females have songs of their own, which they use to [[22]] their nests. It had simply not occurred to anyone to listen.',
);
const SEEDS = paragraphs(
  'A seed bank looks like a very dull library. Its shelves hold thousands of silver packets, each with a number. [[23]] Any one of them could bring back a plant that has vanished from the wild.',
  'The work starts in the bush, where collectors watch a patch for weeks. [[24]] Come a week late, and the ants will have had everything.',
  'Back at the bank, the seeds are cleaned by hand. [[25]] Damp seeds would burst when they were frozen, as a full bottle does.',
  'Then the packets go into the freezer, at twenty degrees below zero. [[26]] Some wattles are expected to last there for centuries.',
  'Nobody takes this on trust. [[27]] If too few of them sprout, the collectors are sent out again.',
  'Not every plant can be saved in this way. [[28]] For those, the only bank is a living forest, and it has to be kept open.',
);
const SENTENCES = [
  'Next they are dried for a month in a cool room.',
  'Many rainforest seeds die as soon as they are dried.',
  'Inside every packet, something is alive and waiting.',
  'Visitors are often surprised by the price of the tickets.',
  'Every ten years, a few seeds are woken and sown.',
  'Come a week early, and the pods will still be green.',
  'In that cold, life slows almost to a stop.',
];
const HOBBIES = {
  A: paragraphs(
    'I took up the trumpet because my brother had left one under his bed. For six months the dog left the room whenever I opened the case, and the neighbours were very kind about it.',
    'Now I play in the town band. I still get nervous before we march, but once the drum starts there is no time for that.',
  ),
  B: paragraphs(
    'My aunt gave me three tomato seedlings, and I drowned two. I keep a notebook now, with the date of everything that I plant and what became of it.',
    'Gardening cannot be hurried, which I used to hate. Last summer I sold enough at the gate to pay for this year’s seeds.',
  ),
  C: paragraphs(
    'People think that chess is quiet, but inside my head it is the noisiest hour of the week. I taught myself from a library book with a page missing.',
    'I learn more from the games that I lose. My best friend is someone who beat me in nine moves.',
  ),
  D: paragraphs(
    'We are in the water by half past five, when the pool is still steaming. I only began because a doctor said that it would help my breathing.',
    'I have never won a race and I do not mind. I like being the one person at school who has already seen the sunrise.',
  ),
};

/** Puts the right choice, which is given first, in a place that varies. */
function choicesOf([right, ...wrong], slot) {
  const place = (slot * 3 + 1) % 4;
  const texts = wrong.toSpliced(place, 0, right);
  return { ...Object.fromEntries(texts.map((text, each) => ['ABCD'[each], text])), Answer: 'ABCD'[place] };
}

const passage = (name, title, text) => ({ 'Passage name': name, 'Passage title': title, 'Passage text': text });

const ON_EXTRACTS = [
  ['Detail', 'What had Nell promised?|to keep the tin shut|to pay the fare|to stay seated|to be home by six'],
  ['Inference', 'Why do the willows seem to slide?|The ferry is drifting.|It is windy.|Nell is ill.|The bank falls.'],
  ['Language', '“Like a lid being lowered” makes the silence seem|complete|brief|welcome|distant'],
  ['Inference', 'Nell tilts the tin eleven times because she is|curious|angry|cold|careless'],
  ['Inference', 'How does Nell first take the advice?|with irritation|with thanks|with fear|with delight'],
  ['Language', 'The pelican is made to seem|cautious|fierce|graceful|hungry'],
  ['Inference', 'The ending suggests that Nell|has enjoyed waiting|has lost the tin|is lost|broke her word'],
  ['Detail', 'How long did the bridge take to build?|four years|nine years|thirty years|ninety years'],
  ['Detail', 'Why did the tea room close?|Nobody waited.|It flooded.|Milk was dear.|It was moved.'],
  ['Language', '“Harder to put in a table” means harder to|measure|forgive|repair|believe'],
  ['Inference', 'The sale of the tickets shows that people|missed the ferry|feared the bridge|were rich|were late'],
  ['Comparing texts', 'Both extracts suggest that waiting can be|valuable|dangerous|costly|avoided'],
  ['Comparing texts', 'In both extracts the ferry is|unreliable|crowded|new|free'],
  ['Comparing texts', 'Unlike the first extract, the second|weighs up a change|has speech|has a hero|is a fable'],
];
const WORDS = [
  'seen|shown|looked|watched',
  'raking|racing|rolling|reaching',
  'borrowed|lent|owed|hired',
  'exact|loud|rare|brief',
  'rather|other|more|sooner',
  'down|in|up|out',
  'assumed|proved|denied|forgot',
  'defend|deny|delay|deliver',
];
const STATEMENTS = [
  ['keeps a written record', 'B'],
  ['began for the sake of their health', 'D'],
  ['made a friend through a defeat', 'C'],
  ['used something that a relative had left behind', 'A'],
  ['has earned money from the hobby', 'B'],
  ['learned without a teacher', 'C'],
  ['is not troubled by never winning', 'D'],
  ['still feels anxious before performing', 'A'],
  ['has become more patient', 'B'],
  ['says that others have the wrong idea of the hobby', 'C'],
];

/**
 * A Selective Reading paper as an office would send it. Questions 1 to 14 share two extracts, 15 to 22 are a cloze,
 * 23 to 28 are sentence gaps with seven options, and 29 to 38 match statements to four extracts.
 */
export const readingSheetCsv = () =>
  Papa.unparse(
    [
      passage('ferry', 'The tin', FERRY),
      passage('bridge', 'The bridge', BRIDGE),
      ...ON_EXTRACTS.map(([Topic, words], slot) => {
        const [Question, ...choices] = words.split('|');
        const Explanation = `The text supports “${choices[0]}”.`;
        return { 'Passage name': 'ferry, bridge', Question, ...choicesOf(choices, slot), Explanation, Topic };
      }),
      passage('lyrebird', 'The lyrebird', CLOZE),
      ...WORDS.map((words, slot) => ({
        'Passage name': 'lyrebird',
        ...choicesOf(words.split('|'), slot),
        Topic: 'Cloze',
      })),
      passage('seeds', 'The seed bank', SEEDS),
      ...[...'CFAGEB'].map((Answer, slot) => ({
        'Passage name': 'seeds',
        ...(slot > 0
          ? { A: 'Same as above' }
          : Object.fromEntries(SENTENCES.map((text, each) => ['ABCDEFG'[each], text]))),
        Answer,
        Topic: 'Sentence gaps',
      })),
      ...Object.entries(HOBBIES).map(([letter, text]) => passage(letter, `Extract ${letter}`, text)),
      ...STATEMENTS.map(([words, Answer]) => ({
        'Passage name': 'A, B, C, D',
        Question: `Which writer ${words}?`,
        ...Object.fromEntries([...'ABCD'].map((letter) => [letter, `Extract ${letter}`])),
        Answer,
        Topic: 'Matching',
      })),
    ],
    {
      columns: [
        'Passage name',
        'Passage title',
        'Passage text',
        'Question',
        ...'ABCDEFG',
        'Answer',
        'Explanation',
        'Topic',
      ],
    },
  );
