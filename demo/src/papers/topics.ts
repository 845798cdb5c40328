type MathsTopic =
  'Whole numbers' | 'Fractions and ratios' | 'Patterns and algebra' | 'Measurement' | 'Geometry' | 'Chance and data';

type ThinkingTopic =
  | 'Logic'
  | 'Weighing evidence'
  | 'Codes and directions'
  | 'Days and timetables'
  | 'Counting cases'
  | 'Prices and swaps';

type ReadingTopic =
  | 'Finding details'
  | 'Inference'
  | 'Vocabulary'
  | 'Imagery'
  | 'Purpose and tone'
  | 'Text structure'
  | 'Comparing texts';

export type Topic = MathsTopic | ThinkingTopic | ReadingTopic;
