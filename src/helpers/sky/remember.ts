/** Works out each answer once. */
export const remember = <Answer>(
  workOut: (key: number) => Answer,
): ((key: number) => Answer) => {
  const answers = new Map<number, Answer>();
  return (key) => {
    const answer = answers.get(key) ?? workOut(key);
    answers.set(key, answer);
    return answer;
  };
};
