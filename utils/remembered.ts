/** Keeps each answer, but no failure, so that a later call tries again. */
export function remembered<Key, Value>(load: (key: Key) => Promise<Value>) {
  const answers = new Map<Key, Value>();
  return async (key: Key): Promise<Value> => {
    const answer = answers.get(key) ?? (await load(key));
    answers.set(key, answer);
    return answer;
  };
}
