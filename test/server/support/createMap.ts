/** Creates a map through the API. `answersByDimension` gives the answer to a dimension's statements; the rest get 1. */
export const createMap = async (
  server,
  { token },
  answersByDimension: Record<string, number>,
  attemptId = 'attempt-1'
) => {
  const { questions } = (await server.request('GET', '/questions', { token })).body;
  const answers = Object.fromEntries(questions.map(({ id, dimension }) => [id, answersByDimension[dimension] ?? 1]));
  const { status, body } = await server.request('POST', '/maps', { token, body: { attemptId, answers } });
  if (status !== 200) throw new Error(`POST /maps returned status ${status}.`);
  return body;
};
