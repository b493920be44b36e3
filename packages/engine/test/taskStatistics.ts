import { splitAnswer } from '../src/generator/taskLimits';

const MIN_OPTION_SHARE = 0.18;
const MAX_OPTION_SHARE = 0.32;

/** Returns [value, count] pairs, most frequent first. */
export function countOccurrences(values) {
  const counts = new Map();
  values.forEach(value => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts].sort((first, second) => second[1] - first[1]);
}

export function countDistinctTasks(tasks) {
  return new Set(tasks.map(task => task.code + task.question)).size;
}

function compareBySize(first, second) {
  const [firstValues, secondValues] = [first, second].map(splitAnswer);
  const differences = firstValues
    .slice(0, secondValues.length)
    .map((value, index) => value - secondValues[index] || value.localeCompare(secondValues[index]));
  return differences.find(Boolean) ?? firstValues.length - secondValues.length;
}

function calculateShares(property, answerIndexes) {
  return [0, 1, 2, 3].map(index => {
    const count = answerIndexes.filter(answerIndex => answerIndex === index).length;
    return { property, index, share: count / answerIndexes.length };
  });
}

/** Returns each position and rank by size that holds the answer too rarely or too often. */
export function listUnbalancedShares(choiceTasks) {
  const positions = choiceTasks.map(task => task.options.indexOf(task.expected));
  const ranks = choiceTasks.map(task =>
    task.options.toSorted(compareBySize).indexOf(task.expected)
  );
  return [...calculateShares('position', positions), ...calculateShares('rank', ranks)].filter(
    ({ share }) => share < MIN_OPTION_SHARE || share > MAX_OPTION_SHARE
  );
}
