export interface WritingTask {
  title: string;
  prompt: string;
  /** What the sample children write. */
  response: string;
  feedback: string;
}

export const WRITING_MARKS = 25;

export const WRITING_TASKS: WritingTask[] = [
  {
    title: 'The locked box',
    prompt:
      'While digging in the school garden, a class finds a small locked box.\n\nWrite a **story** about what happens next.',
    response: `The spade rang like a bell. Everyone stopped digging, even the people who had only been pretending to dig.\n\nThe box was no bigger than a lunchbox and the lock had rusted into one lump. We guessed gold. We guessed bones. The caretaker took one look, went pale, and sat down on the wheelbarrow.\n\n“I was nine,” he said. From his huge ring of keys he chose the smallest, the one we had never seen him use. Inside lay a swimming ribbon and a note: “When I grow up I will never come back to this school.” He laughed until he had to wipe his eyes.`,
    feedback:
      '**What worked:** the first line drops us straight into the action, and the unused key is a clever detail.\n\n**Next time:** slow down before the box opens. One more paragraph of waiting would make the ending land harder.',
  },
  {
    title: 'A day without screens',
    prompt:
      'Your principal is thinking about making every Friday a day without screens.\n\nWrite a **letter** to persuade the principal for or against the idea.',
    response: `Dear Principal,\n\nLast month the internet failed for a whole day, and it was the best day of the term. I believe that we should do it on purpose every Friday.\n\nFirstly, we talked. My group had to argue about the answer instead of looking it up, and I still remember it. Secondly, we moved. We measured the real playground rather than a picture of one.\n\nSome say that we need computers for our future. We do, but four days a week is plenty. Please give us one term to prove it.\n\nYours sincerely,\nA Year 6 student`,
    feedback:
      '**What worked:** a clear position, real examples and an answer to the other side.\n\n**Next time:** replace *firstly* and *secondly* with links that carry meaning, and develop each reason for another sentence or two.',
  },
  {
    title: 'Whale in the harbour',
    prompt:
      'A young whale has spent three days in your local harbour.\n\nWrite a **news report** about it. Include a headline and the words of a witness.',
    response: `WHALE STOPS THE MORNING FERRIES\n\nA young humpback brought the harbour to a halt yesterday when it surfaced beside the main wharf for the third day running.\n\nFerries waited for almost an hour, but few passengers complained. “It looked right at me,” said one deckhand. “I have never been so happy to be late.”\n\nRangers believe that the whale is healthy and is resting on its way south. They have asked boats to keep well away, and expect it to leave when the wind drops.`,
    feedback:
      '**What worked:** the lead answers who, where and when, and the quotation sounds like real speech.\n\n**Next time:** add a second point of view, and vary the length of your sentences.',
  },
  {
    title: 'Advice for a new student',
    prompt:
      'A student from overseas is joining your class next week.\n\nWrite an **advice sheet** that will help them to enjoy their first days.',
    response: `Welcome! Here is what nobody tells you.\n\nBring a hat. Without one you will spend lunch under the shelter, watching everyone else have fun.\n\nGuard your sandwich. The tall white birds look slow and polite. They are neither.\n\nJoin the handball line. You will be out in five seconds, but so is everybody, and the line is where friends are made.\n\nMost of all, ask. We were all lost once, and some of us still cannot find the music room.`,
    feedback:
      '**What worked:** a warm, funny voice that suits the reader, and a tidy pattern in each tip.\n\n**Next time:** explain local words such as *handball*, since your reader is new to the country.',
  },
];
