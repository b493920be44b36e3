import type { Lang, TopicId } from './task';

export const LANGUAGE_NAMES: Record<Lang, string> = {
  py: 'Python',
  cpp: 'C++',
  java: 'Java',
  pas: 'Pascal',
};

export const TOPIC_NAMES: Record<TopicId, string> = {
  math: 'Mathematical operations',
  variables: 'Actions with variables',
  conditions: 'Conditions',
  'for-loop': 'For loop',
  'while-loop': 'While loop',
  'loops-with-conditions': 'Loops with conditions',
  'arrays-1d': 'One-dimensional arrays',
  functions: 'Functions',
  recursion: 'Recursion',
  'arrays-2d': 'Two-dimensional arrays',
};
