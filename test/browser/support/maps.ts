export const DAY_MS = 24 * 60 * 60 * 1000;

/** Creates a map through the API. `answersByDimension` gives the answer to a dimension's statements; the rest get 1. */
export const createMap = async (
  server,
  { token },
  answersByDimension: Record<string, number>,
  attemptId = 'attempt-1'
) => {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const { questions } = await (await fetch(`${server.url}/questions`, { headers })).json();
  const answers = Object.fromEntries(questions.map(({ id, dimension }) => [id, answersByDimension[dimension] ?? 1]));
  const response = await fetch(`${server.url}/maps`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ attemptId, answers })
  });
  if (!response.ok) throw new Error(`POST /maps returned status ${response.status}.`);
  return response.json();
};
